import {
    DAY,
    HOUR,
    addMonths,
    dayOf,
    firstOfMonths,
    firstOfWeek,
    startOfDay,
    startOfHour,
} from '../utils/calendar';
import { between } from './spans';

// A selection says which period is meant: `{ kind }` for the present one, `{ kind, at }` for the one that holds
// the time `at`, and `{ kind: 'custom', first, last }` for a range of days.

const MOST_DAILY_BUCKETS = 92;

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const BUCKET_UNITS = { day: 'hour', week: 'day', month: 'day', quarter: 'week', year: 'month' };

const NEXT_BUCKET_DAY = {
    day: (day) => day + 1,
    week: (day, weekStart) => firstOfWeek(day, weekStart) + 7,
    month: (day) => addMonths(firstOfMonths(day, 1), 1),
};

/** The first day, and the day after the last. */
function daysOf({ kind, at, first, last }, now, weekStart) {
    if (kind === 'custom') return [first, last + 1];
    const day = dayOf(at ?? now);
    if (kind === 'day') return [day, day + 1];
    if (kind === 'week') return [firstOfWeek(day, weekStart), firstOfWeek(day, weekStart) + 7];
    const start = firstOfMonths(day, MONTHS_IN[kind]);
    return [start, addMonths(start, MONTHS_IN[kind])];
}

function hourEdges(start, end) {
    const edges = [];
    for (let time = start; time < end; time += HOUR) edges.push(time);
    return [...edges, end];
}

function dayEdges(first, next, unit, weekStart) {
    const edges = [];
    for (let day = first; day < next; day = NEXT_BUCKET_DAY[unit](day, weekStart))
        edges.push(startOfDay(day));
    return [...edges, startOfDay(next)];
}

function frameOf(selection, now, weekStart) {
    if (selection.kind === 'h24') {
        const end = (selection.at ?? startOfHour(now)) + HOUR;
        return { bucketUnit: 'hour', edges: hourEdges(end - DAY, end) };
    }
    const [first, next] = daysOf(selection, now, weekStart);
    const bucketUnit = BUCKET_UNITS[selection.kind] ?? (next - first > MOST_DAILY_BUCKETS ? 'month' : 'day');
    const edges =
        bucketUnit === 'hour'
            ? hourEdges(startOfDay(first), startOfDay(next))
            : dayEdges(first, next, bucketUnit, weekStart);
    return { bucketUnit, edges };
}

/** For 24h, `at` is the start of the last hour. */
export function periodOf(selection, now, weekStart) {
    const { bucketUnit, edges } = frameOf(selection, now, weekStart);
    const start = edges[0];
    const end = edges[edges.length - 1];
    const buckets = between(edges).map((span) => ({
        start: span.start,
        end: span.end,
        isFuture: span.start > now,
        isRunning: span.start <= now && now < span.end,
    }));
    return {
        kind: selection.kind,
        start,
        end,
        first: dayOf(start),
        last: dayOf(end - 1),
        elapsedEnd: Math.min(now, end),
        isRunning: now < end,
        bucketUnit,
        buckets,
        elapsedCount: buckets.filter((bucket) => !bucket.isFuture).length,
    };
}

/** The selection one arrow press away: `direction` is -1 or 1. Arriving at the present follows the clock again. */
export function stepFrom(period, direction, now, weekStart) {
    const { kind, start, end, first, last } = period;
    if (direction > 0 && period.isRunning) return null;
    if (kind === 'custom') {
        const days = (last + 1 - first) * direction;
        return { kind, first: first + days, last: last + days };
    }
    const beyond = direction > 0 ? end : start - 1;
    const at = kind === 'h24' ? end - HOUR + direction * DAY : beyond;
    return periodOf({ kind, at }, now, weekStart).isRunning ? { kind } : { kind, at };
}

/** The selection that opens a bucket as a period of its own. Hours and future buckets have none. */
export function selectionInside(period, bucket, now) {
    if (period.bucketUnit === 'hour' || bucket.isFuture) return null;
    const kind = period.bucketUnit;
    return now < bucket.end ? { kind } : { kind, at: bucket.start };
}
