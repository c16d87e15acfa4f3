import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { size, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export interface Bar {
  id: string;
  amount: number;
  name: string;
  value: string;
  /** Shown once the bar is tapped. */
  detail: string;
  onOpen?: () => void;
}

interface BarRowProps {
  bar: Bar;
  /** The amount that fills the row. */
  most: number;
  isMarked: boolean;
  isOpen: boolean;
  onPress: () => void;
}

const THICKNESS = 8;
/** In percent: one beside a thousand still shows. */
const SHORTEST = 2.5;

export default function BarRow({
  bar,
  most,
  isMarked,
  isOpen,
  onPress,
}: BarRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, value, detail, onOpen } = bar;
  const percent = bar.amount > 0 ? Math.max(SHORTEST, (100 * bar.amount) / most) : 0;
  const words = (
    <Text variant="detail" color="secondary" style={styles.fill}>
      {detail}
    </Text>
  );
  return (
    <View role="listitem">
      <Touchable
        aria-label={`${name}: ${value}`}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.bar}>
        <View style={styles.texts}>
          <Text variant="detail" style={styles.fill}>
            {name}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
        <Svg width="100%" height={THICKNESS}>
          <Rect
            width={`${percent}%`}
            height={THICKNESS}
            rx={THICKNESS / 2}
            fill={isMarked ? palette.accent : palette.text}
          />
        </Svg>
      </Touchable>
      {isOpen && !onOpen && <View style={styles.texts}>{words}</View>}
      {isOpen && onOpen && (
        <Touchable role="link" onPress={onOpen} style={styles.link}>
          {words}
          <Text variant="label">{t('stats.details')}</Text>
          <Icon name="chevron-right" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  link: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
});
