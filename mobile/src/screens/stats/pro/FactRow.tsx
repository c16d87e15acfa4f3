import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { size, space } from '../../../theme/tokens';

interface FactRowProps {
  icon: IconName;
  title: string;
  /** Stands opposite the title. */
  figure?: string;
  detail: string;
  onPress?: () => unknown;
  /** Stands at the end. */
  children?: ReactElement;
}

export default function FactRow({
  icon,
  title,
  figure,
  detail,
  onPress,
  children,
}: FactRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <IconDisc icon={icon} kind="outline" size={40} />
      <View style={styles.texts}>
        <View style={styles.head}>
          <Text variant="label">{title}</Text>
          {figure ? <Text variant="button">{figure}</Text> : null}
        </View>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
