// Scales, ticks, the zoom window and hit testing. Gestures call these on the UI thread, so each is a worklet.
// A window is `{ from, span }`, counted in buckets.

const FEWEST_VISIBLE = 3;
const GLIDE_SECONDS = 0.25;
const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MINUTE_STEPS = [1, 2, 5, 10, 15, 20, 30, 60];

export function clampWindow(from, span, count) {
    'worklet';
    const width = Math.min(count, Math.max(span, FEWEST_VISIBLE));
    return { from: Math.min(Math.max(from, 0), count - width), span: width };
}

/** The position, in buckets, that lies at `x`. */
export function positionAt(x, window, width) {
    'worklet';
    return window.from + (x / width) * window.span;
}

export function xOf(position, window, width) {
    'worklet';
    return ((position - window.from) / window.span) * width;
}

/** `height` is the plot's; `top` is the value at its upper edge. */
export function yOf(value, top, height) {
    'worklet';
    return height - (value / top) * height;
}

/** The window of that span which keeps `anchor` under the fingers at `x`. */
export function zoomAbout(anchor, x, span, width, count) {
    'worklet';
    const allowed = clampWindow(0, span, count).span;
    return clampWindow(anchor - (x / width) * allowed, allowed, count);
}

/** Where a window comes to rest, on whole buckets. `velocity` is in buckets a second. */
export function restingWindow(window, velocity, count) {
    'worklet';
    const span = Math.round(window.span);
    return clampWindow(
        Math.round(window.from + (window.span - span) / 2 + velocity * GLIDE_SECONDS),
        span,
        count,
    );
}

/** The first visible bucket, and the one after the last. */
export function visibleRange(window) {
    'worklet';
    return [Math.max(0, Math.floor(window.from + 1e-6)), Math.ceil(window.from + window.span - 1e-6)];
}

export function bucketAt(x, window, width) {
    'worklet';
    const [first, next] = visibleRange(window);
    return Math.min(Math.max(Math.floor(positionAt(x, window, width)), first), next - 1);
}

function roundStep(least, smallest) {
    'worklet';
    if (least <= smallest) return smallest;
    const power = 10 ** Math.floor(Math.log10(least));
    for (const factor of ROUND_STEPS) {
        const multiple = (factor * power) / smallest;
        if (factor * power >= least * (1 - 1e-9) && Math.abs(multiple - Math.round(multiple)) < 1e-6)
            return factor * power;
    }
    return 10 * power;
}

/** The top of an axis from zero with a round value halfway. `axis` is a quantity's size, smallestStep and isTime. */
export function axisTop(highest, axis) {
    'worklet';
    const half = highest / axis.size / 2;
    if (!axis.isTime) return 2 * roundStep(half, axis.smallestStep) * axis.size;
    return 2 * (MINUTE_STEPS.find((step) => step >= half * (1 - 1e-9)) ?? 60 * roundStep(half / 60, 1));
}

export function highestIn(values, window) {
    'worklet';
    const [first, next] = visibleRange(window);
    let highest = 0;
    for (let index = first; index < Math.min(next, values.length); index++)
        highest = Math.max(highest, values[index]);
    return highest;
}

/** Every how many buckets a label fits. `strides` lists the natural steps, the smallest first. */
export function labelStride(span, width, labelWidth, strides) {
    'worklet';
    const needed = (labelWidth * span) / width;
    return strides.find((stride) => stride >= needed) ?? Math.ceil(needed);
}

/** The buckets to label. At rest, those whose label fits whole; in motion, also those about to slide in. */
export function labelledRange(window, stride, width, labelWidth, overhang, count) {
    'worklet';
    if (Number.isInteger(window.from) && Number.isInteger(window.span)) {
        const first = Math.max(
            window.from,
            Math.ceil(positionAt(labelWidth / 2 - overhang.left, window, width) - 0.5),
        );
        const last = Math.min(
            window.from + window.span - 1,
            Math.floor(positionAt(width + overhang.right - labelWidth / 2, window, width) - 0.5),
        );
        const aligned = Math.ceil(first / stride) * stride;
        return [aligned > last ? first : aligned, last + 1];
    }
    const page = stride * 4;
    const from = Math.floor(window.from / page) * page;
    return [from, Math.min(count, from + page + stride * Math.ceil(width / labelWidth + 1))];
}
