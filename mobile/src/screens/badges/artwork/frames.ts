import { once } from 'es-toolkit';
import type { ConditionType } from '../../../domain/badges/badges';
import { around, box, circle, closed } from './shapes';

interface Frame {
  outline: string;
  /** A thin rule inside the outline. */
  inlay: string;
}

const CENTRE: [number, number] = [48, 48];

const hexagon = (r: number): string => closed(around(6, at => `L${at(r)}`, CENTRE));
const perforation = (dx: number, dy: number): string =>
  `l${3.5 * dx} ${3.5 * dy}a3 3 0 0 0 ${6 * dx} ${6 * dy}l${3.5 * dx} ${3.5 * dy}`.repeat(6);

/** Each condition has a shape, on a 96-point square: a ticket, a token, a crest, a nut, a stamp. */
export const frames = once((): Record<ConditionType, Frame> => ({
  visitCount: {
    outline:
      'M13 13h70a8 8 0 0 1 8 8v20a7 7 0 0 0 0 14v20a8 8 0 0 1-8 8H13a8 8 0 0 1-8-8V55a7 7 0 0 0 0-14V21a8 8 0 0 1 8-8Z',
    inlay: box(17, 19, 62, 58, 4),
  },
  rideCount: {
    outline: closed(around(16, at => `L${at(41)}A10 10 0 0 1 ${at(41, 1)}`, CENTRE)),
    inlay: circle(48, 48, 35),
  },
  parkCount: {
    outline: 'M48 4Q66 13 86 13V50C86 72 68 86 48 93 28 86 10 72 10 50V13Q30 13 48 4Z',
    inlay: 'M48 10.5Q63 17.5 80 19V50C80 68 65 80 48 86.5 31 80 16 68 16 50V19Q33 17.5 48 10.5Z',
  },
  coasterCount: { outline: hexagon(45), inlay: hexagon(38.5) },
  regionComplete: {
    outline: `M9 9${perforation(1, 0)}${perforation(0, 1)}${perforation(-1, 0)}${perforation(0, -1)}Z`,
    inlay: box(17, 17, 62, 62, 1),
  },
}));
