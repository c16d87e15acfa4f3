import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { surfaces } from '../../theme/palette';
import { radius, spring } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../Icon';
import ListRow from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

/** The whole row is the switch, so that a thumb can't miss it. */
export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { accent } = usePalette();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? TRAVEL : 0, spring) }],
  }));
  return (
    <ListRow
      {...row}
      isOn={value}
      onPress={() => onChange(!value)}
      detail={
        <View
          style={[styles.track, { backgroundColor: value ? accent : surfaces.light.secondary }]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: radius.pill },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    backgroundColor: surfaces.light.ground,
  },
});
