import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { toIsoDate } from '../utils/calendar';
import { UnreadableError, changeRanges, readRanges } from '../utils/storage';

const unreadableText = ({ message }) =>
    `The saved ranges on this device are ${message}, so they are left as they are. To start again, clear them in Settings.`;

/** The list changes only once a write has succeeded. Each action resolves to a message when it failed. */
export function useSavedRanges() {
    const [state, setState] = useState({ ranges: null });

    useEffect(() => {
        readRanges().then(
            (ranges) => setState({ ranges }),
            (error) =>
                setState({
                    ranges: [],
                    problem:
                        error instanceof UnreadableError
                            ? unreadableText(error)
                            : 'Your saved ranges could not be read. Open this screen again to retry.',
                }),
        );
    }, []);

    const actions = useMemo(() => {
        const apply = (change) =>
            changeRanges(change).then(
                (ranges) => setState({ ranges }),
                (error) =>
                    `Could not save. ${error instanceof UnreadableError ? unreadableText(error) : 'The device’s storage failed. Try again.'}`,
            );
        const stamp = () => new Date().toISOString();
        return {
            add(name, { first, last }) {
                const dates = { startDate: toIsoDate(first), endDate: toIsoDate(last) };
                return apply((entries) => [
                    ...entries,
                    { id: randomUUID(), name, ...dates, createdAt: stamp(), updatedAt: stamp() },
                ]);
            },
            rename: (id, name) =>
                apply((entries) =>
                    entries.map((entry) =>
                        entry?.id === id ? { ...entry, name, updatedAt: stamp() } : entry,
                    ),
                ),
            remove: (id) => apply((entries) => entries.filter((entry) => entry?.id !== id)),
        };
    }, []);

    return { ...state, ...actions };
}
