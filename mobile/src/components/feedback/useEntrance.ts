import { useEffect } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { spring } from '../../theme/tokens';

/** Springs from 0 to 1 on mounting, or jumps there when the phone asks for reduced motion. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { ...spring, overshootClamping: true }));
  }, [progress]);
  return progress;
}
