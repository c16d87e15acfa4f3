import { range } from 'es-toolkit';
import { polar } from '../../../components/charts/polar';

/** Where a drawing's own origin goes on the poster, and how large it is drawn. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export function place({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** Points spaced evenly around the origin, clockwise from `offset` steps past the top. */
export function around(count: number, radius: number, offset = 0): [number, number][] {
  return range(count).map(index => polar((index + offset) / count, radius));
}

/** A path of strokes that point away from the origin. */
export function spokes(count: number, from: number, to: number, offset = 0): string {
  const ends = around(count, to, offset);
  return around(count, from, offset)
    .map((start, index) => `M${start}L${ends[index]}`)
    .join('');
}

/** Points that look strewn but never clump, the same every time: the R2 sequence. */
export function strewn(count: number, width: number, height: number): [number, number][] {
  return range(1, count + 1).map(index => [
    Math.round(((index * 0.754878) % 1) * width),
    Math.round(((index * 0.56984) % 1) * height),
  ]);
}
