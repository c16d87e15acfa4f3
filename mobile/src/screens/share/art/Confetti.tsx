import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { TOP, usePick, WIDTH } from '../poster/frame';
import { strewn } from './geometry';

const SHAPES = {
  paper: [
    'M-6-2.5h12v5h-12Z',
    'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
    'M0-5L5 4H-5Z',
    'M-9 0q9-11 18 0l-3 2q-6-7-12 0Z',
  ],
  stars: [
    'M0-5Q0 0 5 0Q0 0 0 5Q0 0-5 0Q0 0 0-5',
    'M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
    'M-1-1h2v2h-2Z',
  ],
};

const MASTHEAD = { width: 300, above: 12, below: 32 };

interface ConfettiProps {
  kind: keyof typeof SHAPES;
  colors: readonly string[];
  /** How far down the poster it falls. */
  height: number;
}

export default function Confetti({ kind, colors, height }: ConfettiProps): ReactElement {
  const shapes = SHAPES[kind];
  const top = usePick()(TOP.tall, TOP.square);
  const isClear = ([x, y]: number[]): boolean =>
    x > MASTHEAD.width || y < top - MASTHEAD.above || y > top + MASTHEAD.below;
  return (
    <G>
      {strewn(Math.round(height / 9), WIDTH, height)
        .filter(isClear)
        .map(([x, y], index) => (
          <Path
            key={index}
            d={shapes[index % shapes.length]}
            fill={colors[index % colors.length]}
            transform={`translate(${x} ${y}) rotate(${kind === 'paper' ? index * 47 : 0})`}
          />
        ))}
    </G>
  );
}
