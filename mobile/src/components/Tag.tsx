import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Text from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
}

export default function Tag({ label, color = 'accent' }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { borderColor: usePalette()[color] }]}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    borderWidth: 1,
  },
});
