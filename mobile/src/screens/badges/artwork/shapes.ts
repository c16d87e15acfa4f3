import { range } from 'es-toolkit';

/** A picture on a 48-point square. */
export interface Emblem {
  /** Closed shapes, which are coloured in and outlined. */
  areas: string;
  lines: string;
}

export function circle(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

export function box(x: number, y: number, width: number, height: number, r = 2): string {
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [w, h] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${w}${corner(1, 1)}v${h}${corner(-1, 1)}h${-w}${corner(-1, -1)}v${-h}${corner(1, -1)}Z`;
}

/** The point at a distance from the centre, turned on by a fraction of one step. */
type Spoke = (distance: number, turn?: number) => [number, number];

/** Repeats a drawing at even steps round a centre, clockwise from the top. */
export function around(
  count: number,
  draw: (at: Spoke) => string,
  [x, y]: [number, number] = [24, 24],
): string {
  const round = (value: number): number => Math.round(value * 100) / 100;
  return range(count)
    .map(step =>
      draw((distance, turn = 0) => {
        const angle = (2 * Math.PI * (step + turn)) / count;
        return [round(x + distance * Math.sin(angle)), round(y - distance * Math.cos(angle))];
      }),
    )
    .join('');
}

/** Makes one closed shape of pieces that each begin with `L`. */
export function closed(pieces: string): string {
  return `M${pieces.slice(1)}Z`;
}
