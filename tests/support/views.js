import { createLoader } from '../../stats/loader';
import { metricById } from '../../stats/metrics';
import { periodOf, stepFrom } from '../../stats/periods';
import { planOf } from '../../stats/plan';
import { fromIsoDate } from '../../utils/calendar';

/** A time from ISO text. Without an offset, it is in the test's zone. */
export const at = (text) => new Date(text).getTime();

export const sample = (type, value, start, end = start, more = {}) => ({
    type,
    value,
    start: at(start),
    end: at(end),
    ...more,
});

export const workout = (id, start, end, more = {}) => ({
    id,
    activityType: 'running',
    start: at(start),
    end: at(end),
    durationSec: (at(end) - at(start)) / 1000,
    totalDistanceM: null,
    elevationAscendedM: null,
    pauses: [],
    ...more,
});

/** The plan for a view as cases.json describes one. */
export function planFor(
    { kind, back = 0, source = 'all', comparison = 'previous', from, to, weekStart = 2, historyStart },
    now,
) {
    let selection = kind === 'custom' ? { kind, first: fromIsoDate(from), last: fromIsoDate(to) } : { kind };
    for (let press = 0; press < back; press++)
        selection = stepFrom(periodOf(selection, now, weekStart), -1, now, weekStart);
    return planOf(
        { selection, weekStart, sourceMode: source, comparisonMode: comparison, historyStart },
        now,
    );
}

export const summaryOf = (source, metric, view, now, options) =>
    createLoader(source, planFor(view, now))(metricById(metric), options);

export const totalOf = async (...request) => (await summaryOf(...request)).total;
