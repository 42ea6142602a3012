import { queryStatisticsCollectionForQuantity } from '@kingstinct/react-native-healthkit';
import { DAY, HOUR, MINUTE, clockOf, startOfDay } from '../../utils/calendar';
import { overlapping } from './types';

/** Reads one HealthKit type (see health/channel.js). Statistics are merged across devices, as in the Health app. */
export function createStatistics({ id, unit }, onData) {
    /**
     * The sums of slices about `length` long, numbered from the anchor. HealthKit leaves out empty slices, and
     * adds some outside the range for a sample that crosses its edge.
     */
    async function readSlices(start, end, anchor, interval, length, toRow) {
        const options = { unit, filter: overlapping(start, end) };
        const rows = await queryStatisticsCollectionForQuantity(
            id,
            ['cumulativeSum'],
            new Date(anchor),
            interval,
            options,
        );
        if (rows.length > 0) onData(id);
        return rows.map((row) =>
            toRow(Math.round((row.startDate.getTime() - anchor) / length), row.sumQuantity?.quantity ?? 0),
        );
    }

    const readNumbered = async (...request) =>
        new Map(await readSlices(...request, (at, value) => [at, value]));

    return {
        readDays(first, next) {
            const start = startOfDay(first);
            return readSlices(start, startOfDay(next), start, { day: 1 }, DAY, (at, value) => ({
                day: first + at,
                value,
            }));
        },

        async readHours(start, end) {
            const sums = await readNumbered(start, end, start, { hour: 1 }, HOUR);
            return Array.from({ length: (end - start) / HOUR }, (_, at) => sums.get(at) ?? 0);
        },

        /**
         * A collection is known to split a sample at its edges, but its slices are whole minutes. So one slice
         * covers the span and under a minute more, in which the filter admits only samples that cross the edge.
         * That extra lies after the span, or before one that starts at midnight, which few samples cross. It also
         * lies before one that ends in a day's last minute, where a whole-day record would stop inside it.
         */
        async readSpan(start, end) {
            const minute = Math.max(1, Math.ceil((end - start - 1) / MINUTE));
            const length = minute * MINUTE;
            const isBackward = clockOf(start) === 0 || clockOf(end) > DAY - MINUTE;
            const sums = await readNumbered(
                start,
                end,
                isBackward ? end - length : start,
                { minute },
                length,
            );
            const sum = sums.get(0) ?? 0;
            // A slice beyond the extra shows that a sample runs through all of it.
            return sums.has(isBackward ? -1 : 1) ? (sum * (end - start)) / length : sum;
        },
    };
}
