import type { ReactElement } from 'react';
import { widthOf } from '../../../domain/share/fit';
import Box from './Box';
import Print from './Print';

export interface Listed {
  id: string;
  name: string;
  value: string;
}

interface EntryProps extends Omit<Listed, 'id'> {
  width: number;
  size: number;
  light?: boolean;
}

const GAP = 10;

/** A line of a list: a name, and a figure at the far end. It is as tall however long the name is. */
export default function Entry({ name, value, width, size, light }: EntryProps): ReactElement {
  const room = width - widthOf(value) * size - GAP;
  return (
    <Box row width={width} height={size * 1.95} justifyContent="space-between">
      <Print text={name} size={size} width={room} lines={2} leading={1.12} light={light} />
      <Print text={value} size={size} light={!light} />
    </Box>
  );
}
