import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { bucketAt, clampWindow, positionAt, restingWindow, zoomAbout } from './geometry';

const HOLD_MS = 250;
const SNAP_MS = 160;
const GLIDE_MS = 450;

// On the web a pinch reports its centre on the page, not in the view.
const IS_FOCUS_ON_PAGE = Platform.OS === 'web';

/**
 * A chart's gestures. `window` moves on the UI thread; React learns only where it will come to rest, as
 * `resting`. Nothing can move before the first pinch, so until `isLive` a chart is drawn without animation.
 * `onSelect` gets a bucket's index, once for each bucket that a finger reaches.
 */
export function useZoom(count, width, onSelect, testID) {
    const [resting, setResting] = useState({ from: 0, span: count });
    const [isLive, setIsLive] = useState(false);
    const window = useSharedValue(resting);
    const grip = useSharedValue({ origin: 0, anchor: 0, span: count, index: -1, isPinching: false });
    const isZoomed = resting.span < count;

    const controls = useMemo(() => {
        function settle(target, duration) {
            'worklet';
            window.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
            scheduleOnRN(setResting, target);
        }
        function hold(changes) {
            'worklet';
            grip.set({ ...grip.get(), ...changes });
        }
        function selectAt({ x }) {
            'worklet';
            const index = bucketAt(x, window.get(), width);
            if (index !== grip.get().index) scheduleOnRN(onSelect, index);
            hold({ index });
        }
        function selectAnew(event) {
            'worklet';
            hold({ index: -1 });
            selectAt(event);
        }

        const pinch = Gesture.Pinch()
            .withTestId(`${testID}-pinch`)
            .onTouchesDown(({ allTouches: [touch], numberOfTouches }) => {
                if (IS_FOCUS_ON_PAGE) hold({ origin: touch.absoluteX - touch.x });
                if (numberOfTouches > 1) scheduleOnRN(setIsLive, true);
            })
            .onStart(({ focalX, scale }) => {
                // A trackpad pinches without touches.
                scheduleOnRN(setIsLive, true);
                const now = window.get();
                hold({
                    anchor: positionAt(focalX - grip.get().origin, now, width),
                    span: now.span * scale,
                    isPinching: true,
                });
            })
            .onUpdate(({ focalX, scale, numberOfPointers }) => {
                const { anchor, origin, span } = grip.get();
                // As one finger lifts, the centre jumps to the other.
                if (numberOfPointers > 1)
                    window.set(zoomAbout(anchor, focalX - origin, span / scale, width, count));
            })
            .onEnd(() => {
                hold({ isPinching: false });
                settle(restingWindow(window.get(), 0, count), SNAP_MS);
            });

        const pan = Gesture.Pan()
            .withTestId(`${testID}-pan`)
            .maxPointers(1)
            .activeOffsetX([-8, 8])
            .failOffsetY([-12, 12])
            .onChange(({ changeX }) => {
                const { from, span } = window.get();
                if (!grip.get().isPinching)
                    window.set(clampWindow(from - (changeX / width) * span, span, count));
            })
            .onEnd(({ velocityX }, isFinished) => {
                const now = window.get();
                if (!grip.get().isPinching)
                    settle(
                        restingWindow(now, isFinished ? (-velocityX / width) * now.span : 0, count),
                        GLIDE_MS,
                    );
            });

        const scrub = Gesture.Pan()
            .withTestId(`${testID}-scrub`)
            .maxPointers(1)
            .activateAfterLongPress(HOLD_MS)
            .onStart(selectAnew)
            .onUpdate(selectAt);

        const tap = Gesture.Tap()
            .withTestId(`${testID}-tap`)
            .maxDistance(12)
            .onEnd((event, isFinished) => {
                // A key press belongs to the focused bucket's own element.
                if (isFinished && event.pointerType !== PointerType.KEY) selectAnew(event);
            });

        return {
            gesture: Gesture.Simultaneous(pinch, Gesture.Race(scrub, pan, tap)),
            reset: () => settle({ from: 0, span: count }, GLIDE_MS),
        };
    }, [count, width, onSelect, testID, window, grip]);

    return { ...controls, window, resting, isZoomed, isLive };
}
