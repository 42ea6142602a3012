import { DAY } from '../utils/calendar';
import { createRangeMemory } from './rangeMemory';

/** Reads the workouts that overlap a range, asking the store only for what it has not seen. */
export function createWorkoutReader(store) {
    const memory = createRangeMemory(store.readWorkouts);
    let readAt = Infinity;

    return {
        async read(start, end, now) {
            if (end > Math.min(readAt, now) - DAY && now !== readAt) {
                // A workout is saved when it ends, so a new one can have started before the last read.
                memory.forgetFrom(readAt - DAY);
                readAt = now;
            }
            const byId = new Map();
            for (const read of await memory.cover(start - store.workoutLookBack, end)) {
                for (const workout of read.rows) {
                    if (workout.start < Math.min(end, read.end) && workout.end >= start)
                        byId.set(workout.id, workout);
                }
            }
            return [...byId.values()];
        },

        forget: () => memory.forgetFrom(-Infinity),
    };
}
