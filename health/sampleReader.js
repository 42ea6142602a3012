import { dayOf, startOfDay } from '../utils/calendar';
import { createQueue } from '../utils/queue';
import { createChannel } from './channel';
import { divide, groupByDay } from './pieces';

const CALLS_AT_ONCE = 4;

/** The spans as a channel reads them, or null when none has begun. */
function divisionOf(spans, now) {
    const { runs, pieces } = divide(spans, now);
    const ends = [runs[0], runs[runs.length - 1], pieces[0], pieces[pieces.length - 1]].filter(Boolean);
    if (ends.length === 0) return null;
    const first = Math.min(...ends.map((part) => part.first));
    const last = Math.max(...ends.map((part) => part.last));
    return { first, last, runs, pieces, days: groupByDay(pieces) };
}

/** Answers sample queries from the store's own statistics, in as few native calls as it can. */
export function createSampleReader(store) {
    const channelsByType = new Map();
    // The metrics of one view ask about the same list of spans.
    const divisions = new WeakMap();
    // One queue for all cards, so that the shown period is served before any comparison.
    let enqueue = createQueue(CALLS_AT_ONCE);

    function channelsOf(type) {
        if (!channelsByType.has(type)) channelsByType.set(type, store.nativeTypesOf(type).map(createChannel));
        return channelsByType.get(type);
    }

    /** Queues one query's calls. After a failure or an abort, those still waiting are dropped. */
    function createScheduler(signal, onProgress) {
        let failure = null;
        let total = 0;
        let done = 0;
        return (call) => {
            total += 1;
            return enqueue(async () => {
                if (signal?.aborted) failure ??= new Error('The query was cancelled');
                if (failure) throw failure;
                try {
                    await call();
                } catch (error) {
                    failure = error;
                    throw error;
                }
                done += 1;
                onProgress?.(done, total);
            });
        };
    }

    return {
        async read(type, spans, { now, signal, onProgress }) {
            if (divisions.get(spans)?.now !== now)
                divisions.set(spans, { now, division: divisionOf(spans, now) });
            const { division } = divisions.get(spans);
            if (!division) return [];

            const schedule = createScheduler(signal, onProgress);
            const answers = await Promise.all(
                channelsOf(type).map((channel) => channel.read(division, now, schedule)),
            );
            return answers
                .flat()
                .filter((amount) => amount.value > 0)
                .map(({ start, end, value, isEstimated = false }) => ({
                    type,
                    value,
                    // What the store puts after now belongs to the part of today that has passed.
                    start: start > now ? startOfDay(dayOf(now)) : start,
                    end: Math.min(end, now),
                    sourceWorkoutId: null,
                    isEstimated,
                }));
        },

        forget() {
            for (const channels of channelsByType.values()) channels.forEach((channel) => channel.forget());
            enqueue = createQueue(CALLS_AT_ONCE);
        },
    };
}
