import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';
import { surfaces } from '../../theme/palette';
import { radius, size, space, spring } from '../../theme/tokens';
import { restingStop, STOPS, type Drops, type Stop } from './drawerStops';

interface DrawerProps {
  drops: Drops;
  stop: Stop;
  onStop: (stop: Stop) => void;
  /** Shows at every stop, and drags the drawer. */
  header: ReactNode;
  onHeaderHeight: (height: number) => void;
  /** Mounted only while some of it shows, so that a pan doesn't pay for it. */
  children: ReactNode;
}

const SETTLE = { ...spring, overshootClamping: true };
/** The content fades in over this much of the rise, so that none shows around the tab bar. */
const FADE = 60;

/** A white sheet that fills the rest of its parent, and slides down to uncover what is behind. */
export default function Drawer({
  drops,
  stop,
  onStop,
  header,
  onHeaderHeight,
  children,
}: DrawerProps): ReactElement {
  const { t } = useTranslation();
  const { low, [stop]: resting } = drops;
  const drop = useSharedValue(resting);
  useEffect(() => drop.set(withSpring(resting, SETTLE)), [drop, resting]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.value }] }));
  const fade = useAnimatedStyle(() => ({ opacity: clamp((low - drop.value) / FADE, 0, 1) }));
  const [isLifted, setLifted] = useState(false);
  useAnimatedReaction(
    () => drop.value < low - 1,
    (now, before) => now !== before && scheduleOnRN(setLifted, now),
  );

  function handleRelease(at: number, velocity: number): void {
    const next = restingStop(drops, at, velocity);
    drop.set(withSpring(drops[next], SETTLE));
    onStop(next);
  }

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: event => {
      'worklet';
      drop.set(clamp(drop.get() + event.changeY, 0, low));
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(handleRelease, drop.get(), event.velocityY);
    },
  });

  return (
    <Animated.View style={[styles.fill, slide]}>
      <Surface tone="light" style={styles.sheet}>
        <GestureDetector gesture={drag}>
          <View
            collapsable={false}
            onLayout={event => onHeaderHeight(event.nativeEvent.layout.height)}>
            <Touchable
              aria-label={t(stop === 'full' ? 'map.lower' : 'map.raise')}
              onPress={() => onStop(STOPS[(STOPS.indexOf(stop) + 1) % STOPS.length])}
              style={styles.grip}>
              <View style={styles.handle} />
            </Touchable>
            {header}
          </View>
        </GestureDetector>
        <Animated.View style={[styles.fill, fade]}>
          {(stop !== 'low' || isLifted) && children}
        </Animated.View>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  // A full-sized target, whose lower half lies over the middle of the header.
  grip: {
    zIndex: 1,
    alignSelf: 'center',
    height: size.touch,
    marginBottom: -size.touch / 2,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: surfaces.light.border,
  },
});
