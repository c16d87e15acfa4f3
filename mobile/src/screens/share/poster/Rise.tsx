import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { spring } from '../../../theme/tokens';
import { useFrame } from './frame';

interface RiseProps {
  /** Its turn among the parts of the page. */
  order?: number;
  children: ReactNode;
}

const TURN_MS = 130;
const DISTANCE = 28;

/** Springs into place when its page plays. */
export default function Rise({ order = 1, children }: RiseProps): ReactElement {
  const { motion } = useFrame();
  const shown = useSharedValue(motion === 'still' ? 1 : 0);
  useEffect(() => {
    if (motion !== 'waiting') {
      shown.set(motion === 'still' ? 1 : withDelay(order * TURN_MS, withSpring(1, spring)));
    }
  }, [motion, order, shown]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.value),
    transform: [{ translateY: (1 - shown.value) * DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
