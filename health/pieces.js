import { HOUR, dayOf, startOfDay } from '../utils/calendar';

/**
 * Divides spans into `runs` of whole days, which daily totals answer, and `pieces`, which need a read of their
 * own: at most one a span. Both have the days they touch as `first` and `last`.
 *
 * A store spreads a whole-day record over hours still to come. A run takes all of today; when today is read
 * in pieces, one more covers what lies ahead.
 */
export function divide(spans, now) {
    const today = dayOf(now);
    const midnight = startOfDay(today + 1);
    // The instant `now` itself has elapsed.
    const horizon = now + 1;
    const runs = [];
    const pieces = [];

    function addPiece(start, until) {
        const end = Math.min(until, horizon);
        if (end > start) pieces.push({ start, end, first: dayOf(start), last: dayOf(end - 1) });
    }

    for (const span of spans) {
        const { start } = span;
        const end = Math.min(span.end, midnight);
        if (start > now) break;
        const startDay = dayOf(start);
        const isAtMidnight = start === startOfDay(startDay);
        const first = isAtMidnight ? startDay : startDay + 1;
        const next = dayOf(end);
        const run = next > first && {
            start: isAtMidnight ? start : startOfDay(first),
            end: startOfDay(next),
            first,
            last: next - 1,
        };
        if (run && (run.start === start || run.end === end)) {
            addPiece(start, run.start);
            runs.push(run);
            addPiece(run.end, end);
        } else addPiece(start, end);
    }

    if (pieces[pieces.length - 1]?.last === today && horizon < midnight) {
        pieces.push({ start: horizon, end: midnight, first: today, last: today });
    }
    return { runs, pieces };
}

/** The days that hold pieces, each with the indexes of those that lie wholly in it. */
export function groupByDay(pieces) {
    const days = [];
    pieces.forEach(({ start, end, first, last }, index) => {
        if (first !== last) return;
        if (days[days.length - 1]?.day !== first) {
            days.push({
                day: first,
                start: startOfDay(first),
                end: startOfDay(first + 1),
                indexes: [],
                covered: 0,
            });
        }
        const group = days[days.length - 1];
        group.indexes.push(index);
        group.covered += end - start;
        group.isTiled = group.covered === group.end - group.start;
    });
    return days;
}

/** Joins the indexes of consecutive whole hours, which one call can answer. */
export function batchHours(indexes, pieces) {
    const isHour = (piece) => piece.end - piece.start === HOUR;
    const batches = [];
    for (const index of indexes) {
        const batch = batches[batches.length - 1];
        const before = batch && pieces[batch[batch.length - 1]];
        if (before?.end === pieces[index].start && isHour(before) && isHour(pieces[index])) batch.push(index);
        else batches.push([index]);
    }
    return batches;
}
