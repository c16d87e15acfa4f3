import { polygonContains } from 'd3-polygon';
import { chunk, minBy } from 'es-toolkit';
import japan from '../../../assets/prefectures.json';

type Point = [number, number];

/** The map is a square with this side. */
export const MAP_SIDE = japan.side;
export const INSET_LINE = japan.insetLine;
/** In the order of their codes. Each ring lists `x y x y …`. */
export const PREFECTURES = japan.shapes;

/** The index of the prefecture under a point of the map or, at sea, the nearest. */
export function prefectureAt(x: number, y: number): number {
  const covers = (ring: string): boolean =>
    polygonContains(chunk(ring.split(' ').map(Number), 2) as Point[], [x, y]);
  const under = PREFECTURES.find(({ rings }) => rings.some(covers));
  const nearest = minBy(PREFECTURES, ({ centre }) => Math.hypot(centre[0] - x, centre[1] - y));
  return PREFECTURES.indexOf(under ?? nearest ?? PREFECTURES[0]);
}
