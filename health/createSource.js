import { HealthError } from './errors';
import { createSampleReader } from './sampleReader';
import { createWorkoutReader } from './workoutReader';

/**
 * Builds a HealthSource (docs/health-stores.md) on a store, which holds all that is particular to one platform.
 * Times are epoch milliseconds.
 */
export function createSource(store) {
    const samples = createSampleReader(store);
    const workouts = createWorkoutReader(store);

    async function query(type, read) {
        try {
            await store.admit(type);
            return await read();
        } catch (error) {
            throw error instanceof HealthError
                ? error
                : new HealthError(await store.codeOf(error, type), error);
        }
    }

    return {
        about: store.about,
        getPermissionStatus: store.getPermissionStatus,
        getLimits: store.getLimits,
        requestAccess: store.requestAccess,
        openHealthSettings: store.openHealthSettings,
        seemsRefused: store.seemsRefused,

        querySamples: (
            type,
            start,
            end,
            { spans = [{ start, end }], now = Date.now(), signal, onProgress } = {},
        ) => query(type, () => samples.read(type, spans, { now, signal, onProgress })),

        queryWorkouts: (start, end, { now = Date.now() } = {}) =>
            query('workouts', () => workouts.read(start, end, now)),

        /** Makes the next queries read grants, daily totals and workouts again. */
        refresh() {
            store.forget();
            samples.forget();
            workouts.forget();
        },
    };
}
