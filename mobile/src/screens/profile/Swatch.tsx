import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ACCENTS, type ThemeColor } from '../../theme/accents';
import { usePalette } from '../../theme/usePalette';
import { useColumns } from './useColumns';

interface SwatchProps {
  color: ThemeColor;
  selected: boolean;
  onPress: () => void;
}

/** A theme colour's two shades, over its name. */
export default function Swatch({ color, selected, onPress }: SwatchProps): ReactElement {
  const { t } = useTranslation();
  const { inverse } = usePalette();
  const { dark, light } = ACCENTS[color];
  const width = `${99.9 / useColumns(78, 4)}%` as const;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, { width }]}>
      <Svg aria-hidden width={56} height={56}>
        <Circle cx={28} cy={28} r={22} fill={dark} />
        <Path d="M50 28A22 22 0 0 1 17 47.05Z" fill={light} />
        {selected && (
          <Circle cx={28} cy={28} r={26.5} fill="none" stroke={inverse} strokeWidth={3} />
        )}
      </Svg>
      <Text variant="caption" color={selected ? 'text' : 'secondary'} centered>
        {t(`themes.names.${color}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', gap: 2 },
});
