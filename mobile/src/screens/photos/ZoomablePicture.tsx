import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Picture from '../../components/Picture';
import { spring } from '../../theme/tokens';

interface ZoomablePictureProps {
  uri: string;
  label: string;
}

/** Grows around the fingers while it is pinched, then springs back, so that a swipe always pages. */
export default function ZoomablePicture({ uri, label }: ZoomablePictureProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });
  const pinch = usePinchGesture({
    onActivate: event => {
      'worklet';
      focus.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    },
    onUpdate: event => {
      'worklet';
      scale.set(Math.max(1, event.scale));
    },
    onDeactivate: () => {
      'worklet';
      scale.set(withSpring(1, spring));
    },
  });
  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.value.x * (1 - scale.value) },
      { translateY: focus.value.y * (1 - scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, zoom]}>
          <Picture uri={uri} label={label} fit="contain" style={styles.frame} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
