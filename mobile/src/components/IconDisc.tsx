import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Icon, { type IconName } from './Icon';

export interface IconDiscProps {
  icon: IconName;
  kind?: 'primary' | 'soft' | 'outline' | 'plain';
  size?: number;
}

export default function IconDisc({
  icon,
  kind = 'soft',
  size = sizes.touch,
}: IconDiscProps): ReactElement {
  const palette = usePalette();
  const look = {
    primary: { backgroundColor: palette.inverse },
    soft: { backgroundColor: palette.card },
    outline: { borderColor: palette.border, borderWidth: 1.5 },
    plain: null,
  }[kind];
  return (
    <View style={[styles.disc, { width: size, height: size }, look]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={kind === 'primary' ? 'ground' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
