import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GAP } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { axisLabel } from '../../utils/labels';
import Text from '../Text';
import { labelStride, labelledRange } from './geometry';

const STRIDES = {
    hour: [1, 2, 3, 4, 6, 12],
    day: [1, 2, 7, 14, 28],
    week: [1, 2, 3, 4],
    month: [1, 2, 3, 4, 6, 12, 24],
};

/** An upper bound on the width of an axis label. */
export const textWidth = (text, scale) => (text.length * 7.2 + 3) * scale;

/**
 * Both axes' labels, as Text so that they follow the system's text size. The time labels ride on one strip that
 * the UI thread moves; React hears only when the set of labels changes.
 */
export default function Axes({ period, quantity, format, window, target, initialTop, plot }) {
    const { scale } = useTheme();
    const count = period.buckets.length;
    const { left, top: inset, width, height } = plot;
    const strides = STRIDES[period.bucketUnit];

    const labelWidth = useMemo(() => {
        const spread = Array.from(
            { length: Math.min(count, 7) },
            (_, at) => count - 1 - Math.floor((at * count) / Math.min(count, 7)),
        );
        return Math.max(...spread.map((index) => textWidth(axisLabel(period, index, format), scale))) + GAP.s;
    }, [period, count, format, scale]);

    function choose(current, top) {
        'worklet';
        const stride = labelStride(current.span, width, labelWidth, strides);
        return [
            top,
            stride,
            ...labelledRange(current, stride, width, labelWidth, { left, right: GAP.l }, count),
        ];
    }
    const [shown, setShown] = useState(() => choose({ from: 0, span: count }, initialTop));
    const key = shown.join();
    useAnimatedReaction(
        () => choose(window.get(), target.get()),
        (next, previous) => {
            if (next.join() !== (previous?.join() ?? key)) scheduleOnRN(setShown, next);
        },
    );
    const strip = useAnimatedStyle(() => {
        const { from, span } = window.get();
        return { width: (width * count) / span, transform: [{ translateX: (-from / span) * width }] };
    });

    const [top, stride, first, next] = shown;
    const indexes = Array.from(
        { length: Math.max(0, Math.ceil((next - first) / stride)) },
        (_, at) => first + at * stride,
    );
    return (
        <View style={styles.layer} aria-hidden>
            {[0, 0.5, 1].map((share) => (
                <Text
                    key={share}
                    kind="axis"
                    tone="quiet"
                    testID="value-label"
                    style={[styles.value, { top: inset + height * (1 - share) - 8 * scale }]}
                >
                    {quantity.tick(top * share, top)}
                </Text>
            ))}
            <View style={[styles.times, { top: inset + height + 6 * scale }]}>
                <Animated.View style={[styles.strip, { left }, strip]}>
                    {indexes.map((index) => (
                        <Text
                            key={index}
                            kind="axis"
                            tone="quiet"
                            testID="time-label"
                            style={[
                                styles.time,
                                {
                                    left: `${((index + 0.5) / count) * 100}%`,
                                    width: labelWidth,
                                    marginLeft: -labelWidth / 2,
                                },
                            ]}
                        >
                            {axisLabel(period, index, format)}
                        </Text>
                    ))}
                </Animated.View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', left: 0, right: 0, top: 0, bottom: 0, pointerEvents: 'none' },
    value: { position: 'absolute', left: 0 },
    times: { position: 'absolute', left: 0, right: -GAP.l, bottom: 0, overflow: 'hidden' },
    strip: { position: 'absolute', top: 0, bottom: 0 },
    time: { position: 'absolute', textAlign: 'center' },
});
