import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Outlines the row and tints its icon. */
  highlight?: ColorName;
  /** Makes the row a button, with a chevron unless something else is at its end. */
  onPress?: () => unknown;
  /** Makes that button a switch. */
  isOn?: boolean;
  /** Shown at the end, as part of the row's own button. */
  detail?: ReactNode;
  /** Controls of their own at the end. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  highlight,
  onPress,
  isOn,
  detail,
  children,
  style,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={highlight} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail}
      {onPress && !children && !detail && <Icon name="chevron-right" size={20} color="secondary" />}
    </>
  );
  const look = { backgroundColor: palette.card, borderColor: palette[highlight ?? 'card'] };
  return (
    <View style={[styles.row, look, style]}>
      {onPress ? (
        <Touchable
          role={isOn === undefined ? 'button' : 'switch'}
          aria-checked={isOn}
          onPress={onPress}
          style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: 10,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: space.xs,
  },
  texts: { flex: 1, gap: 1 },
});
