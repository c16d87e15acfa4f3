import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useScheme } from '../poster/frame';
import { place, type Placement } from './geometry';

interface DropTowerProps extends Placement {
  /** How far up the gondola is, from 0 to 1. */
  level: number;
  color: string;
}

const HEIGHT = 220;
const BAY = 20;

/** A bar of a chart, as a ride. The origin is on the ground, 260 below its flag. */
export default function DropTower({ level, color, ...at }: DropTowerProps): ReactElement {
  const { soft, ink, ground } = useScheme();
  const gondola = -30 - level * (HEIGHT - 56);
  const lattice = range(0, HEIGHT, BAY)
    .map(y => `M-13 ${-y}l26-${BAY}h-26l26 ${BAY}`)
    .join('');
  return (
    <G transform={place(at)} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={`${lattice}M-13 0V-${HEIGHT}M13 0V-${HEIGHT}`}
        fill="none"
        stroke={soft}
        strokeWidth={2.5}
      />
      <Path d={`M-21-${HEIGHT}a21 18 0 0 1 42 0ZM-1-236v-24l20 7l-18 7v10Z`} fill={soft} />
      <Rect x={-14} y={gondola} width={28} height={-gondola} fill={color} />
      <G transform={place({ x: 0, y: gondola })}>
        {[-33, -11, 11, 33].map(x => (
          <G key={x}>
            <Circle cx={x} cy={-15} r={5} fill={ink} />
            <Path d={`M${x - 3} 8v10m6-10v10`} stroke={ink} strokeWidth={3} />
          </G>
        ))}
        <Rect
          x={-46}
          y={-9}
          width={92}
          height={19}
          rx={9}
          fill={color}
          stroke={ground}
          strokeWidth={2}
        />
      </G>
    </G>
  );
}
