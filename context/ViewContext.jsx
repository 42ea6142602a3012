import { createContext, useContext, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { selectionInside, stepFrom } from '../stats/periods';
import { useAccess } from './AccessContext';
import { usePreferences } from './PreferencesContext';
import { createViewStore } from './viewStore';

const StoreContext = createContext(null);
const ActionsContext = createContext(null);

/** `{ wish, plan, results }`, as in viewStore.js. */
export function useView() {
    const store = useContext(StoreContext);
    return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

export const useViewActions = () => useContext(ActionsContext);

export function ViewProvider({ children }) {
    const { source, access, isDeclined, needsWelcome } = useAccess();
    const { preferences, change } = usePreferences();
    const { weekStart, sourceMode, comparisonMode, lastPeriodKind } = preferences;
    const canRead = !isDeclined && !needsWelcome;

    const [store] = useState(() => {
        // A custom range's dates are not stored.
        const selection = { kind: lastPeriodKind === 'custom' ? 'month' : lastPeriodKind };
        return createViewStore(source, {
            selection,
            weekStart,
            sourceMode,
            comparisonMode,
            trail: [],
            focus: null,
            canRead,
        });
    });

    useLayoutEffect(() => {
        store.refresh({ canRead, historyStart: access.historyStart });
        return store.stop;
    }, [store, access, canRead]);
    useLayoutEffect(() => store.update({ weekStart, sourceMode }), [store, weekStart, sourceMode]);
    // The preference is the default. The toggle on Metric Detail changes the store alone.
    useLayoutEffect(() => store.update({ comparisonMode }), [store, comparisonMode]);

    const actions = useMemo(
        () => ({
            select(selection) {
                store.update({ selection, trail: [] });
                change({ lastPeriodKind: selection.kind });
            },
            step: (direction) =>
                store.update((wish, plan) => ({
                    selection: stepFrom(plan.period, direction, Date.now(), wish.weekStart) ?? wish.selection,
                })),
            drillInto: (from, index) =>
                store.update(({ selection, trail }) => ({
                    selection: selectionInside(from.period, from.period.buckets[index], Date.now()),
                    trail: [...trail, { selection, plan: from }],
                })),
            drillBack: () =>
                store.update(
                    ({ trail }) =>
                        trail.length && {
                            selection: trail[trail.length - 1].selection,
                            trail: trail.slice(0, -1),
                        },
                ),
            chooseSource: (mode) => change({ sourceMode: mode }),
            compareWith: (mode) => store.update({ comparisonMode: mode }),
            focusOn: (focus) => store.update({ focus }),
            retry: store.retry,
        }),
        [store, change],
    );

    return (
        <StoreContext value={store}>
            <ActionsContext value={actions}>{children}</ActionsContext>
        </StoreContext>
    );
}
