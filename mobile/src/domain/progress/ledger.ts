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

/** How many entries pass a test that holds only up to some point. */
function countWhile(entries: Ledger['entries'], test: (entry: VisitEntry) => boolean): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = test(entries[middle]) ? [middle + 1, high] : [low, middle];
  }
  return low;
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
  const next = entries.slice();
  const placeOf = (visit: Visit): number =>
    countWhile(next, entry => newestFirst(entry, visit) < 0);
  for (const { before, after } of moves) {
    const visit = (before ?? after) as Visit;
    const at = placeOf(visit);
    if (next[at]?.id === visit.id) {
      next.splice(at, 1);
    }
    if (after) {
      const { id, parkId, date, entryAt } = after;
      next.splice(placeOf(after), 0, { id, parkId, date, entryAt });
    }
  }
  return next;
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
    [...visits].sort(newestFirst).map(after => ({ before: null, after })),
  );
}

/** The oldest year first. */
export const entriesByYear = memoByIdentity(
  (entries: Ledger['entries']): Record<string, VisitEntry[]> => {
    const years: Record<string, VisitEntry[]> = {};
    let [year, list]: [string, VisitEntry[]] = ['none', []];
    for (let index = 0; index < entries.length; index++) {
      if (!entries[index].date.startsWith(year)) {
        year = entries[index].date.slice(0, 4);
        list = years[year] ??= [];
      }
      list.push(entries[index]);
    }
    return years;
  },
);
