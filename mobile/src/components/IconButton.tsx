import type { ReactElement } from 'react';
import IconDisc, { type IconDiscProps } from './IconDisc';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'>, Omit<IconDiscProps, 'size'> {
  /** Spoken in place of the icon. */
  label: string;
}

export default function IconButton({
  icon,
  label,
  kind = 'plain',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props}>
      <IconDisc icon={icon} kind={kind} />
    </Touchable>
  );
}
