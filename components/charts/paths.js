// SVG path data. A frame is `{ window, top, width, height }`.
import { visibleRange, xOf, yOf } from './geometry';

const WIDEST_BAR = 44;
const SHORTEST_BAR = 2;

function round(value) {
    'worklet';
    return Math.round(value * 10) / 10;
}

/** The visible bars from `first` up to `next`, leaving out `skipped`. A `stub` draws each at that height. */
export function barsPath(values, first, next, skipped, frame, stub) {
    'worklet';
    const { window, top, width, height } = frame;
    const [from, to] = visibleRange(window);
    const size = Math.min((width / window.span) * 0.7, WIDEST_BAR);
    let path = '';
    for (let index = Math.max(first, from); index < Math.min(next, to); index++) {
        if (index === skipped || !(stub || values[index] > 0)) continue;
        const tall =
            stub || Math.min(Math.max(height - yOf(values[index], top, height), SHORTEST_BAR), height);
        const corner = round(Math.min(size / 2, tall, 5));
        const side = round(tall - corner);
        const left = round(xOf(index + 0.5, window, width) - size / 2);
        path += `M${left} ${height}v${-side}q0 ${-corner} ${corner} ${-corner}h${round(size - 2 * corner)}q${corner} 0 ${corner} ${corner}v${side}z`;
    }
    return path || 'M0 0';
}

/** A line through `[position, value]` points. With `isArea` it is closed along the baseline. */
export function linePath(points, frame, isArea) {
    'worklet';
    const { window, top, width, height } = frame;
    const shown = points.filter(
        ([position]) => position > window.from - 1.1 && position < window.from + window.span + 1.1,
    );
    if (shown.length === 0) return 'M0 0';
    const line = shown
        .map(
            ([position, value]) => `${round(xOf(position, window, width))} ${round(yOf(value, top, height))}`,
        )
        .join('L');
    return isArea ? `M${line}V${height}H${round(xOf(shown[0][0], window, width))}z` : `M${line}`;
}

/** A dot at each point. */
export function dotsPath(points, radius, frame) {
    'worklet';
    const { window, top, width, height } = frame;
    const arc = `a${radius} ${radius} 0 1 0`;
    const dots = points.map(
        ([position, value]) =>
            `M${round(xOf(position, window, width) - radius)} ${round(yOf(value, top, height))}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`,
    );
    return dots.join('') || 'M0 0';
}

/** Each value as a point in the middle of its bucket. */
export function pointsOf(values) {
    'worklet';
    return values.map((value, index) => [index + 0.5, value]);
}
