import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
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
      {around(COUNT, 100, 0.3).map(([x, y], index) => (
        <G key={index} transform={place({ x, y })} fill={gondolas[index % gondolas.length]}>
          <Circle r={2.6} />
          <Path d="M-11 10Q-11 2 0 2T11 10V17Q11 24 4 24H-4Q-11 24-11 17Z" />
          <Rect x={-8} y={8} width={7} height={7} rx={2} fill={sky} />
          <Rect x={1} y={8} width={7} height={7} rx={2} fill={sky} />
        </G>
      ))}
    </G>
  );
}
