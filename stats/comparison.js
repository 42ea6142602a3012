import { DAY, HOUR, addMonths, atClock, clockOf, dayOf, partsOf, startOfDay } from '../utils/calendar';
import { MONTHS_IN } from './periods';

const DAYS_IN_52_WEEKS = 364;

const yearBefore = (day) => addMonths(day, -12);

/** The same clock time, some days earlier. */
const daysBefore = (time, days) => atClock(dayOf(time) - days, clockOf(time));

/** The comparison's first day, the day after its last, and whether it lies a calendar year back. */
function daysOf({ kind, first, last }, mode) {
    if (kind in MONTHS_IN) {
        const months = mode === 'lastYear' ? 12 : MONTHS_IN[kind];
        return [addMonths(first, -months), addMonths(last + 1, -months), months === 12];
    }
    if (mode === 'previous') return [first - (last + 1 - first), first, false];
    if (kind === 'week') return [first - DAYS_IN_52_WEEKS, last + 1 - DAYS_IN_52_WEEKS, false];
    return [yearBefore(first), yearBefore(last) + 1, true];
}

function frameOfDays(period, mode, now) {
    const [first, next, isYearBack] = daysOf(period, mode);
    const shift = period.first - first;
    const today = partsOf(dayOf(now));
    const isLeapDay = today.month === 2 && today.date === 29;
    const latest = isYearBack && isLeapDay ? startOfDay(yearBefore(dayOf(now)) + 1) : Infinity;

    function positionOf(time) {
        if (period.bucketUnit === 'hour') return daysBefore(time, shift);
        return startOfDay(period.kind === 'year' ? yearBefore(dayOf(time)) : dayOf(time) - shift);
    }

    const cut = Math.min(daysBefore(now, shift), latest);
    return { start: startOfDay(first), wholeEnd: startOfDay(next), cut, positionOf };
}

function frameOf24Hours(period, mode, now) {
    const lastHour = period.end - HOUR;
    const shift = mode === 'lastYear' ? dayOf(lastHour) - yearBefore(dayOf(lastHour)) : 1;
    const wholeEnd = mode === 'lastYear' ? daysBefore(lastHour, shift) + HOUR : period.start;
    const cut = wholeEnd - (period.end - now);
    return { start: wholeEnd - DAY, wholeEnd, cut, positionOf: (time) => daysBefore(time, shift) };
}

/**
 * What a period is compared with. `end` is the cut, and `wholeEnd` where that period really ended. `positions`
 * pairs each bucket's end with a time in the comparison. It has one more, `wholeEnd`, when the last bucket is
 * the running one and so stops at the cut.
 */
export function comparisonOf(period, mode, now) {
    const frameOf = period.kind === 'h24' ? frameOf24Hours : frameOfDays;
    const { start, wholeEnd, cut, positionOf } = frameOf(period, mode, now);
    const end = period.isRunning ? Math.min(cut, wholeEnd) : wholeEnd;

    let reached = start;
    const positions = period.buckets.map((bucket, index) => {
        const limit = bucket.isFuture ? wholeEnd : end;
        const isLast = index === period.elapsedCount - 1 || index === period.buckets.length - 1;
        reached = isLast ? limit : Math.min(Math.max(positionOf(bucket.end), reached), limit);
        return reached;
    });
    if (reached < wholeEnd) positions.push(wholeEnd);

    return { mode, start, end, wholeEnd, positions };
}
