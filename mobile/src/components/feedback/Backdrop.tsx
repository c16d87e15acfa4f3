import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { SCRIM } from '../../theme/palette';

interface BackdropProps {
  shown: SharedValue<number>;
  onDismiss: () => void;
}

/** Dims what lies behind an overlay. A tap on it dismisses the overlay, and so does Back. */
export default function Backdrop({ shown, onDismiss }: BackdropProps): ReactElement {
  useBackButton(onDismiss);
  const fade = useAnimatedStyle(() => ({ opacity: shown.value }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable tabIndex={-1} onPress={() => onDismiss()} style={styles.scrim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
});
