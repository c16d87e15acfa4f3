import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palette';
import { size, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Makes the chip a choice that is on or off. Left out, it is a button. */
  selected?: boolean;
}

export default function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  selected,
  style,
  ...props
}: ChipProps): ReactElement {
  const palette = usePalette();
  const content = selected ? 'ground' : 'text';
  const isChoice = selected !== undefined;
  const look = {
    backgroundColor: selected ? palette.inverse : palette.ground,
    borderColor: selected ? palette.inverse : palette.border,
  };
  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.chip, look, style]}>
      {icon && <Icon name={icon} size={18} color={iconColor ?? content} />}
      <Text variant={isChoice ? 'label' : 'detail'} color={content} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    borderRadius: size.touch / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
