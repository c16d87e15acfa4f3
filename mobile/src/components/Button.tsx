import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palette';
import { radius, size, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

type Kind = 'primary' | 'outline' | 'plain' | 'danger' | 'plainDanger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: Kind;
  icon?: IconName;
  /** A pill that is only as wide as its label. */
  compact?: boolean;
  loading?: boolean;
}

const COLORS: Record<Kind, { content: ColorName; fill?: ColorName; outline?: ColorName }> = {
  primary: { content: 'ground', fill: 'inverse' },
  outline: { content: 'text', outline: 'text' },
  plain: { content: 'text' },
  danger: { content: 'ground', fill: 'danger' },
  plainDanger: { content: 'danger' },
};

export default function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  loading,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill, outline } = COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        outline && [styles.outline, { borderColor: palette[outline] }],
        style,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 22} color={content} />
      )}
      <Text variant={compact ? 'label' : 'button'} color={content} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, minWidth: size.touch, borderRadius: radius.pill, gap: 6 },
  outline: { borderWidth: 2 },
  label: { flexShrink: 1 },
});
