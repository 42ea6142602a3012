import {
    aggregateGroupByDuration,
    aggregateGroupByPeriod,
    aggregateRecord,
} from 'react-native-health-connect';
import { HOUR, fromIsoDate, startOfDay } from '../../utils/calendar';
import { rangeOf } from './types';

/** `{ day, value }` for each of the `period`s (DAYS or MONTHS) from day `first` up to day `next`. */
export async function readPeriods({ recordType, valueOf }, first, next, period) {
    const rows = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: rangeOf(startOfDay(first), startOfDay(next)),
        timeRangeSlicer: { period, length: 1 },
    });
    // These rows carry local text with no zone, and empty ones may be missing.
    return rows.map((row) => ({ day: fromIsoDate(row.startTime.slice(0, 10)), value: valueOf(row.result) }));
}

/** Reads one record type (see health/channel.js). Aggregates are merged by the user's order of apps. */
export function createAggregates(record, isAbroad) {
    const { recordType, valueOf, roundsDown, slicesByWallClock } = record;

    async function readHours(start, end) {
        const rows = await aggregateGroupByDuration({
            recordType,
            timeRangeFilter: rangeOf(start, end),
            timeRangeSlicer: { duration: 'HOURS', length: 1 },
        });
        const values = new Array((end - start) / HOUR).fill(0);
        for (const row of rows)
            values[Math.floor((Date.parse(row.startTime) - start) / HOUR)] += valueOf(row.result);
        return values;
    }

    return {
        readDays: (first, next) => readPeriods(record, first, next, 'DAYS'),
        readHours: slicesByWallClock ? undefined : readHours,
        readSpan: async (start, end) =>
            valueOf(await aggregateRecord({ recordType, timeRangeFilter: rangeOf(start, end) })),
        roundsDown,
        isAbroad,
    };
}
