import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PAPER } from '../../../theme/artwork';
import { place, spokes, type Placement } from './geometry';

interface FireworkProps extends Placement {
  color: string;
}

/** The origin is its heart, and its radius 100. */
export default function Firework({ color, ...at }: FireworkProps): ReactElement {
  return (
    <G transform={place(at)} stroke={color} strokeLinecap="round">
      <Path d={spokes(10, 9, 22)} stroke={PAPER.white} strokeWidth={2.5} />
      <Path d={spokes(20, 32, 58, 0.5)} strokeWidth={2} strokeOpacity={0.7} />
      <Path d={spokes(20, 48, 84)} strokeWidth={3} />
      <Path d={spokes(20, 70, 70.5, 0.5)} stroke={PAPER.white} strokeWidth={3.5} />
      <Path d={spokes(20, 96, 96.5)} strokeWidth={5.5} />
    </G>
  );
}
