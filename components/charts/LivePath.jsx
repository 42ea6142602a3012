import { Path } from 'react-native-svg';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function MovingPath({ live, draw, ...props }) {
    const animatedProps = useAnimatedProps(() => ({ d: draw(live.get()) }));
    return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

/**
 * `draw` is a worklet from a frame to path data. The frame is a plain one, or `{ live }` with a shared value,
 * and then the UI thread redraws the path whenever that moves.
 */
export default function LivePath({ frame, draw, ...props }) {
    return frame.live ? (
        <MovingPath live={frame.live} draw={draw} {...props} />
    ) : (
        <Path d={draw(frame)} {...props} />
    );
}
