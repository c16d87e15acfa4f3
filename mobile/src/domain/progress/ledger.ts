import { groupBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import { compareText } from '../text';
import type { Visit, VisitChange } from '../visits/visit';

export type VisitEntry = Pick<Visit, 'id' | 'parkId' | 'date' | 'entryAt'>;

export interface ParkTally {
  visits: number;
  meals: number;
  /** The sum of `attractions`. */
  rides: number;
  /** Each attraction's ride count. One that was never ridden is absent. */
  attractions: Record<string, number>;
}

/**
 * What the whole log adds up to. It is about a thirtieth of the log's size, so Home, XP and badges
 * never need the visits themselves. A change replaces only the parts that it touches, so anything
 * derived from `entries` or from one tally can be remembered by identity.
 */
export interface Ledger {
  /** Newest first. */
  entries: readonly VisitEntry[];
  /** Visited parks only. */
  parks: Readonly<Record<string, ParkTally>>;
}

export const EMPTY_LEDGER: Ledger = { entries: [], parks: {} };

export function newestFirst(a: VisitEntry, b: VisitEntry): number {
  return compareText(b.entryAt, a.entryAt) || compareText(a.id, b.id);
}

function count(tally: ParkTally, visit: Visit, sign: 1 | -1): void {
  const { attractions } = tally;
  let rides = 0;
  for (let index = 0; index < visit.rides.length; index++) {
    const ride = visit.rides[index];
    const total = (attractions[ride.attractionId] ?? 0) + sign * ride.count;
    if (total > 0) {
      attractions[ride.attractionId] = total;
    } else {
      delete attractions[ride.attractionId];
    }
    rides += ride.count;
  }
  tally.visits += sign;
  tally.meals += sign * visit.meals.length;
  tally.rides += sign * rides;
}

function nextParks(parks: Ledger['parks'], changes: readonly VisitChange[]): Ledger['parks'] {
  const touched = new Map<string, ParkTally>();
  const copyOf = (parkId: string): ParkTally => {
    let tally = touched.get(parkId);
    if (!tally) {
      const old = parks[parkId] ?? { visits: 0, meals: 0, rides: 0, attractions: {} };
      tally = { ...old, attractions: { ...old.attractions } };
      touched.set(parkId, tally);
    }
    return tally;
  };
  for (const { before, after } of changes) {
    if (after) {
      count(copyOf(after.parkId), after, 1);
    }
    if (before) {
      count(copyOf(before.parkId), before, -1);
    }
  }
  const next = { ...parks };
  for (const [parkId, tally] of touched) {
    if (tally.visits > 0) {
      next[parkId] = tally;
    } else {
      delete next[parkId];
    }
  }
  return next;
}

function nextEntries(
  entries: Ledger['entries'],
  changes: readonly VisitChange[],
): Ledger['entries'] {
  const moves = changes.filter(
    ({ before, after }) =>
      before?.entryAt !== after?.entryAt ||
      before?.parkId !== after?.parkId ||
      before?.date !== after?.date,
  );
  if (moves.length === 0) {
    return entries;
  }
  const gone = new Set(moves.map(({ before, after }) => (before ?? after)?.id));
  const next = entries.filter(({ id }) => !gone.has(id));
  for (const { after } of moves) {
    if (after) {
      next.push({ id: after.id, parkId: after.parkId, date: after.date, entryAt: after.entryAt });
    }
  }
  return next.sort(newestFirst);
}

export function applyChanges(ledger: Ledger, changes: readonly VisitChange[]): Ledger {
  if (changes.length === 0) {
    return ledger;
  }
  return { entries: nextEntries(ledger.entries, changes), parks: nextParks(ledger.parks, changes) };
}

export function ledgerOf(visits: readonly Visit[]): Ledger {
  return applyChanges(
    EMPTY_LEDGER,
    visits.map(after => ({ before: null, after })),
  );
}

/** The oldest year first. */
export const entriesByYear = memoByIdentity(
  (entries: Ledger['entries']): Record<string, VisitEntry[]> =>
    groupBy(entries, entry => entry.date.slice(0, 4)),
);
