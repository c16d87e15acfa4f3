import { minBy } from 'es-toolkit';

/** From the lowest to the highest. */
export const STOPS = ['low', 'half', 'full'] as const;
export type Stop = (typeof STOPS)[number];

/** How far below its highest place the drawer rests at each stop. */
export type Drops = Record<Stop, number>;

/** In points a second. */
const FLICK = 500;

/** Where a drag that was let go comes to rest: a flick goes on to the next stop in its direction. */
export function restingStop(drops: Drops, drop: number, velocity: number): Stop {
  const ahead = STOPS.filter(stop => (drops[stop] - drop) * velocity > 0);
  const choices = Math.abs(velocity) > FLICK && ahead.length > 0 ? ahead : STOPS;
  return minBy(choices, stop => Math.abs(drops[stop] - drop)) ?? 'low';
}
