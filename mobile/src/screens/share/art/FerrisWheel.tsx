import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { around, place, spokes, type Placement } from './geometry';

interface FerrisWheelProps extends Placement {
  steel: string;
  sky: string;
  gondolas: readonly string[];
}

const COUNT = 12;
const RIM = around(2 * COUNT, 100, 0.6);
const TRUSS = `M${around(2 * COUNT, 86, 1.1)
  .map((inner, index) => `${RIM[index]} ${inner}`)
  .join(' ')}Z`;

const PIVOTS = around(COUNT, 100, 0.3);
/** Both start at a pivot. */
const GONDOLA =
  'm-2.6 0a2.6 2.6 0 1 1 5.2 0a2.6 2.6 0 1 1-5.2 0m-8.4 10q0-8 11-8t11 8v7q0 7-7 7h-8q-7 0-7-7z';
const WINDOWS = `m-15 8${'m9 0h3q2 0 2 2v3q0 2-2 2h-3q-2 0-2-2v-3q0-2 2-2z'.repeat(2)}`;

/** As one path, since a phone makes a native view of each element. */
const hung = (shape: string, pivots: typeof PIVOTS): string =>
  pivots.map(pivot => `M${pivot}${shape}`).join('');

/** The origin is its hub. The rim's radius is 100, and its feet are 150 below. */
export default function FerrisWheel({
  steel,
  sky,
  gondolas,
  ...at
}: FerrisWheelProps): ReactElement {
  return (
    <G transform={place(at)}>
      <G fill="none" stroke={steel} strokeLinejoin="round">
        <Circle r={100} strokeWidth={3} />
        <Circle r={86} strokeWidth={1.5} />
        <Circle r={42} strokeWidth={1.5} />
        <Path d={TRUSS} strokeWidth={1} />
        <Path d={spokes(COUNT, 0, 100, 0.3)} strokeWidth={1.5} />
        <Path d="M-52 150L0 0L52 150M-44 128H44" strokeWidth={5} />
      </G>
      <Circle r={11} fill={steel} />
      <Circle r={5} fill={gondolas[0]} />
      {gondolas.map((color, turn) => (
        <Path
          key={turn}
          d={hung(
            GONDOLA,
            PIVOTS.filter((_, index) => index % gondolas.length === turn),
          )}
          fill={color}
        />
      ))}
      <Path d={hung(WINDOWS, PIVOTS)} fill={sky} />
    </G>
  );
}
