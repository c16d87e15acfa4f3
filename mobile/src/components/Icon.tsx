import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/palette';
import { size as sizes } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Never spoken: the control around it carries the name. */
export default function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
