import { dayOf } from '../utils/calendar';

// Sums that differ by less than this share differ by floating-point noise alone.
const NOISE = 1e-9;

function runningTotals(values) {
    let total = 0;
    return values.map((value) => (total += value));
}

/** The earliest of the highest values, or null when all are zero. */
function bestIndexOf(values) {
    const highest = Math.max(...values);
    return highest > NOISE ? values.findIndex((value) => value >= highest * (1 - NOISE)) : null;
}

/** `values` has one number for each elapsed bucket. `comparison` stays null until `withComparison` adds it. */
export function summarize(plan, values, isEstimated) {
    const { period, sourceMode, historyStart } = plan;
    const progress = runningTotals(values);
    const total = progress[progress.length - 1];
    return {
        plan,
        values,
        progress,
        total,
        average: total / values.length,
        dailyAverage: total / (Math.min(dayOf(plan.now), period.last) + 1 - period.first),
        bestIndex: bestIndexOf(values),
        // A day's total is exact. Only its split into hours or workouts is not.
        isEstimated: isEstimated && (period.bucketUnit === 'hour' || sourceMode === 'activities'),
        isWithheld: period.end <= historyStart && total === 0,
        comparison: null,
    };
}

/** `values` has one number for each of the comparison's positions, at least as far as the cut. */
export function withComparison(summary, values) {
    const { period, comparison, historyStart } = summary.plan;
    const progress = runningTotals(values);
    const total = progress[period.elapsedCount - 1];
    const isIncomplete = comparison.start < historyStart;
    return {
        ...summary,
        comparison: {
            total,
            progress,
            deltaPct: total > NOISE && !isIncomplete ? ((summary.total - total) / total) * 100 : null,
            isIncomplete,
            isWithheld: comparison.end <= historyStart && total === 0,
            isWhole: values.length === comparison.positions.length,
        },
    };
}
