import { rideCountOf } from '../visits/timeline';
import type { Visit } from '../visits/visit';
import type { VisitEntry } from './ledger';
import type { Totals } from './totals';

export const XP_PER: Readonly<Totals> = { parkDays: 100, parks: 50, rides: 10, meals: 5 };

export function xpOf(totals: Totals): number {
  return (
    XP_PER.parkDays * totals.parkDays +
    XP_PER.parks * totals.parks +
    XP_PER.rides * totals.rides +
    XP_PER.meals * totals.meals
  );
}

/** A visit's share of the XP, given the earlier visits to its park. The shares sum to the whole. */
export function xpOfVisit(visit: Visit, earlier: readonly VisitEntry[]): number {
  return xpOf({
    parkDays: earlier.some(entry => entry.date === visit.date) ? 0 : 1,
    parks: earlier.length === 0 ? 1 : 0,
    rides: rideCountOf(visit),
    meals: visit.meals.length,
  });
}

export function levelOf(xp: number): number {
  return Math.floor(Math.sqrt(xp / 100)) + 1;
}

/** The XP at which a level starts. */
export function xpForLevel(level: number): number {
  return 100 * (level - 1) ** 2;
}
