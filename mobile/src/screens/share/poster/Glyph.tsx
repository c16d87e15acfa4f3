import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { useFrame } from './frame';

interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export default function Glyph({ size, ...icon }: GlyphProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={false}
      size={size * useFrame().unit}
      {...icon}
    />
  );
}
