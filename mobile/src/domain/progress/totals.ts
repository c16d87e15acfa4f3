import { memoByIdentity } from '../memo';
import type { Ledger, VisitEntry } from './ledger';

export interface Totals {
  /** Distinct pairs of park and date: leaving and coming back is one. */
  parkDays: number;
  parks: number;
  rides: number;
  meals: number;
}

const countParkDays = memoByIdentity(
  (entries: Ledger['entries']) => new Set(entries.map(entry => entry.date + entry.parkId)).size,
);

export const totalsOf = memoByIdentity((ledger: Ledger): Totals => {
  const totals = { parkDays: countParkDays(ledger.entries), parks: 0, rides: 0, meals: 0 };
  for (const tally of Object.values(ledger.parks)) {
    totals.parks += 1;
    totals.rides += tally.rides;
    totals.meals += tally.meals;
  }
  return totals;
});

export function timesRidden(ledger: Ledger, parkId: string, attractionId: string): number {
  return ledger.parks[parkId]?.attractions[attractionId] ?? 0;
}

/** The visits to the same park before this one, newest first. */
export function earlierVisits(entries: Ledger['entries'], visit: VisitEntry): VisitEntry[] {
  const atPark = entries.filter(entry => entry.parkId === visit.parkId);
  return atPark.slice(atPark.findIndex(entry => entry.id === visit.id) + 1);
}

/** Every visited park, the one visited last first. */
export const parksByRecency = memoByIdentity((entries: Ledger['entries']): string[] => [
  ...new Set(entries.map(entry => entry.parkId)),
]);
