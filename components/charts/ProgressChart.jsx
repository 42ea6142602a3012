import { useId, useMemo } from 'react';
import { useTheme } from '../../context/ThemeContext';
import FadingFill from './FadingFill';
import LivePath from './LivePath';
import { dotsPath, linePath, pointsOf } from './paths';
import Plot from './Plot';

const ORIGIN = [0, 0];
const STROKE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };

function seriesOf({ plan, progress, comparison }) {
    const count = plan.period.buckets.length;
    const compared = comparison?.progress ?? [];
    // A point past the last bucket shows where a longer comparison ended.
    const points = pointsOf(compared).map(([position, value]) => [Math.min(position, count), value]);
    const reach = (values, index) => values[Math.min(index + 1, values.length - 1)] ?? 0;
    return {
        current: [ORIGIN, ...pointsOf(progress)],
        toCut: [ORIGIN, ...points.slice(0, progress.length)],
        pastCut: points.slice(progress.length - 1),
        // A line runs on towards the next bucket's point, so the axis must hold that too.
        heights: plan.period.buckets.map((_, index) =>
            Math.max(reach(progress, index), reach(compared, index)),
        ),
    };
}

const line = (points, isArea) => (frame) => {
    'worklet';
    return linePath(points, frame, isArea);
};

const dot = (value, index) => (frame) => {
    'worklet';
    return dotsPath(value === undefined ? [] : [[index + 0.5, value]], 5, frame);
};

export default function ProgressChart({ summary, selected, ...props }) {
    const { colors } = useTheme();
    const id = useId();
    const { current, toCut, pastCut, heights } = useMemo(() => seriesOf(summary), [summary]);
    const marked = selected ?? summary.progress.length - 1;
    const dashed = { ...STROKE, stroke: colors.quiet, strokeWidth: 2, strokeDasharray: '4 6' };
    return (
        <Plot
            testID="progress-chart"
            idPrefix="progress-point"
            period={summary.plan.period}
            heights={heights}
            selected={selected}
            {...props}
        >
            {(frame) => (
                <>
                    <FadingFill id={id} color={colors.accent} />
                    <LivePath frame={frame} draw={line(current, true)} fill={`url(#${id})`} />
                    <LivePath frame={frame} draw={line(pastCut, false)} {...dashed} strokeOpacity={0.4} />
                    <LivePath frame={frame} draw={line(toCut, false)} {...dashed} />
                    <LivePath
                        frame={frame}
                        draw={line(current, false)}
                        {...STROKE}
                        stroke={colors.accent}
                        strokeWidth={3}
                    />
                    <LivePath
                        frame={frame}
                        draw={dot(summary.comparison?.progress[marked], marked)}
                        fill={colors.quiet}
                        stroke={colors.card}
                        strokeWidth={2}
                    />
                    <LivePath
                        frame={frame}
                        draw={dot(summary.progress[marked], marked)}
                        fill={colors.accent}
                        stroke={colors.onFill}
                        strokeWidth={2}
                    />
                </>
            )}
        </Plot>
    );
}
