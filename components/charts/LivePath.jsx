import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A path that the UI thread redraws whenever the frame moves. `draw` is a worklet from a frame to path data. */
export default function LivePath({ frame, draw, ...props }) {
    const animatedProps = useAnimatedProps(() => ({ d: draw(frame.get()) }));
    return <AnimatedPath animatedProps={animatedProps} {...props} />;
}
