// The words for periods, buckets and summaries.
import { dayOf, partsOf, startOfDay } from './calendar';

// Further back than this, a date without its year could be mistaken.
const RECENT_DAYS = 330;

const isOld = (time, now) => dayOf(now) - dayOf(time) > RECENT_DAYS;

const isMidnight = (time) => time === startOfDay(dayOf(time));

export function periodName({ period, now }, format) {
    const { kind, first, last, isRunning } = period;
    const daysAgo = dayOf(now) - last;
    const names = {
        h24: () => (isRunning ? 'Last 24 hours' : '24 hours'),
        day: () => ['Today', 'Yesterday'][daysAgo] ?? format.date(first, 'weekdayName'),
        week: () =>
            isRunning
                ? 'This week'
                : daysAgo <= 7
                  ? 'Last week'
                  : `${format.number(Math.ceil(daysAgo / 7))} weeks ago`,
        month: () => format.date(first, 'monthName'),
        quarter: () => `Q${format.number(Math.ceil(partsOf(first).month / 3))} ${format.date(first, 'year')}`,
        year: () => format.date(first, 'year'),
        custom: () => (last === first ? 'One day' : `${format.number(last + 1 - first)} days`),
    };
    return names[kind]();
}

const hoursText = ({ start, end }, withYear, format) =>
    `${format.moment(start)} – ${format.moment(end, withYear)}`;

export function periodDates({ period, now }, format) {
    if (period.kind === 'h24') return hoursText(period, isOld(period.start, now), format);
    return period.kind === 'day'
        ? format.date(period.first, 'dayNameYear')
        : format.days(period.first, period.last, true);
}

/** "1–10 Dec, to 14:00" */
export function comparisonText({ period, comparison, now }, format) {
    const { start, end } = comparison;
    if (period.kind === 'h24') return hoursText(comparison, isOld(start, now), format);
    if (end > start && isMidnight(end)) return format.days(dayOf(start), dayOf(end - 1), isOld(start, now));
    return `${format.days(dayOf(start), dayOf(end), isOld(start, now))}, to ${format.time(end)}`;
}

/** The moment up to which a running total counts. */
export function reachText(time, { now }, format) {
    if (!isMidnight(time)) return format.moment(time, isOld(time, now));
    return format.date(dayOf(time - 1), isOld(time, now) ? 'dayYear' : 'day');
}

export function bucketLabel({ period, now }, index, format) {
    const { start, end } = period.buckets[index];
    const first = dayOf(start);
    if (period.bucketUnit === 'hour')
        return period.kind === 'h24'
            ? `${format.date(first, 'weekday')} ${format.time(start)}`
            : format.time(start);
    if (period.bucketUnit === 'day') return format.date(first, isOld(start, now) ? 'dayNameYear' : 'dayName');
    const isWholeMonth =
        period.bucketUnit === 'month' && partsOf(first).date === 1 && partsOf(dayOf(end)).date === 1;
    return isWholeMonth
        ? format.date(first, 'monthName')
        : format.days(first, dayOf(end - 1), isOld(start, now));
}

export function axisLabel({ kind, bucketUnit, buckets }, index, format) {
    const { start } = buckets[index];
    if (bucketUnit === 'hour') return format.clock(start, 'hour');
    const style =
        { week: 'weekday', month: 'date', year: 'month' }[kind] ??
        (bucketUnit === 'month' ? 'monthYear' : 'day');
    return format.date(dayOf(start), style);
}

/** A bucket's value, or the words for why it has none. */
export function bucketValue({ plan, values }, index, quantity) {
    const bucket = plan.period.buckets[index];
    if (bucket.isFuture) return 'not yet';
    return bucket.end <= plan.historyStart && values[index] === 0
        ? 'not readable'
        : quantity.text(values[index]);
}

export function summaryText(summary, quantity, format) {
    const { plan, total, values, bestIndex, comparison } = summary;
    const best =
        bestIndex === null
            ? 'none'
            : `${bucketLabel(plan, bestIndex, format)}, ${quantity.text(values[bestIndex])}`;
    const delta = comparison?.deltaPct ?? null;
    const change =
        delta === null ? 'not available' : `${format.percent(delta)} against ${comparisonText(plan, format)}`;
    return `Total ${quantity.text(total)}. Best ${best}. Change ${change}.`;
}
