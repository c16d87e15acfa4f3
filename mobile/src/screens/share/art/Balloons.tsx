import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import { useScheme } from '../poster/frame';
import { place, type Placement } from './geometry';

interface BalloonsProps extends Placement {
  count: number;
}

/** The front one first. */
const BUNCH = [
  { x: -34, y: -168, scale: 1.15, scheme: SCHEMES.red },
  { x: 48, y: -190, scale: 1.05, scheme: SCHEMES.sun },
  { x: -8, y: -258, scale: 0.95, scheme: SCHEMES.blue },
  { x: -100, y: -218, scale: 0.85, scheme: SCHEMES.violet },
  { x: 100, y: -130, scale: 0.72, scheme: SCHEMES.green },
  { x: -108, y: -124, scale: 0.66, scheme: SCHEMES.sun },
];
const SKIN = 'M0 48C-22 42-40 18-40-6a40 42 0 0 1 80 0C40 18 22 42 0 48l6 9h-12Z';

/** A bunch with a face on each. The origin is the knot, 300 below the top. */
export default function Balloons({ count, ...at }: BalloonsProps): ReactElement {
  const { ink } = useScheme();
  const bunch = BUNCH.slice(0, count).reverse();
  const strings = bunch.map(({ x, y, scale }) => `M0 0Q${x} ${y / 3} ${x} ${y + 52 * scale}`);
  return (
    <G transform={place(at)} fill="none" strokeLinecap="round">
      <Path
        d={`${strings.join('')}M0 0c-26-14-24 12 0 0c26-14 24 12 0 0q-12 18 2 34`}
        stroke={ink}
        strokeWidth={1.3}
      />
      {bunch.map(({ scheme, ...spot }) => (
        <G key={spot.x} transform={place(spot)}>
          <Path d={SKIN} fill={scheme.ground} />
          <Path d="M-29-14q3-17 18-22" stroke={PAPER.white} strokeOpacity={0.55} strokeWidth={5} />
          <Circle cx={-10} cy={-2} r={3} fill={scheme.ink} />
          <Circle cx={12} cy={-2} r={3} fill={scheme.ink} />
          <Path d="M-10 11q11 12 22 0" stroke={scheme.ink} strokeWidth={3} />
        </G>
      ))}
    </G>
  );
}
