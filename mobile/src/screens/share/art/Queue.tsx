import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useScheme } from '../poster/frame';
import { place, type Placement } from './geometry';

interface QueueProps extends Placement {
  rows: number;
}

const ROW = 78;
const SPAN = 72;
const YOU = 8;

/** Rows of people behind ropes, of whom one stands out. The origin is at the feet of the first row. */
export default function Queue({ rows, ...at }: QueueProps): ReactElement {
  const { soft, pop, ink, deep } = useScheme();
  return (
    <G transform={place(at)}>
      {range(rows).map(row => (
        <G key={row} transform={place({ x: row % 2 ? -16 : -2, y: row * ROW })}>
          <Path d="M0 3H400" stroke={deep} strokeWidth={6} />
          {range(13).map(index => {
            const isYou = index === YOU && row === Math.floor(rows / 2);
            const scale = isYou ? 1.12 : [1, 0.9, 1.04, 0.7, 0.96][(index + 2 * row) % 5];
            return (
              <G
                key={index}
                transform={place({ x: 12 + index * 30, y: 0, scale })}
                fill={isYou ? pop : soft}>
                <Circle cy={-49} r={8} />
                <Path d="M-11-16V-29q0-10 11-10t11 10V-16H7V0H-7V-16Z" />
              </G>
            );
          })}
          {range(0, 400, SPAN).map(x => (
            <G key={x} stroke={ink} strokeLinecap="round">
              <Path d={`M${x} 0V-27m-5 27h10`} strokeWidth={2.5} />
              <Path d={`M${x}-25q${SPAN / 2} 22 ${SPAN} 0`} fill="none" strokeWidth={1.5} />
              <Circle cx={x} cy={-29} r={2.6} fill={ink} />
            </G>
          ))}
        </G>
      ))}
    </G>
  );
}
