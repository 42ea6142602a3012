import { amountsIn, between, sumInto } from './spans';
import { summarize, withComparison } from './summary';
import { readActivities } from './workouts';

const hullOf = (spans) => ({ start: spans[0].start, end: spans[spans.length - 1].end });

/** Returns a function that loads one metric's summary for the plan. The metrics share the workouts they read. */
export function createLoader(source, plan) {
    const { now, sourceMode, period, comparison } = plan;
    const activityReads = new Map();
    const elapsed = period.buckets.slice(0, period.elapsedCount);
    const wholeComparison = between([comparison.start, ...comparison.positions]);

    function activitiesIn(span) {
        const key = `${span.start} ${span.end}`;
        if (!activityReads.has(key)) {
            const read = readActivities(source, span, now);
            activityReads.set(key, read);
            read.catch(() => activityReads.delete(key));
        }
        return activityReads.get(key);
    }

    async function measure(metric, buckets, { signal, onProgress }) {
        let isEstimated = false;
        async function amounts(type, spans) {
            const { start, end } = hullOf(spans.length ? spans : buckets);
            const samples = await source.querySamples(type, start, end, { spans, now, signal, onProgress });
            isEstimated ||= samples.some((sample) => sample.isEstimated);
            return amountsIn(spans, samples);
        }
        const activities = () => activitiesIn(hullOf(buckets));
        const found = await metric[sourceMode].recipe({ buckets, amounts, activities });
        return { values: sumInto(buckets, found), isEstimated };
    }

    /**
     * The period is read first and passed to `onPeriod`. In Activities mode, what lies past the comparison's cut
     * costs a call per workout, so it is read only when `pastCut` asks for it.
     */
    return async function load(metric, options = {}) {
        const shown = await measure(metric, elapsed, options);
        const summary = summarize(plan, shown.values, shown.isEstimated);
        options.onPeriod?.(summary);
        if (options.signal?.aborted) return summary;

        const isWhole = options.pastCut || sourceMode === 'all';
        const spans = isWhole ? wholeComparison : wholeComparison.slice(0, period.elapsedCount);
        const compared = await measure(metric, spans, options);
        return withComparison(summary, compared.values);
    };
}
