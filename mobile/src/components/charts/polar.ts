import { round } from 'es-toolkit';

/** The point that many turns clockwise from the top of a circle around the origin. */
export function polar(turns: number, radius: number): [number, number] {
  const angle = 2 * Math.PI * turns;
  return [round(radius * Math.sin(angle), 2), round(-radius * Math.cos(angle), 2)];
}
