import { compact } from 'es-toolkit';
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

export function parksAfter(
  parks: Ledger['parks'],
  changes: readonly VisitChange[],
): Ledger['parks'] {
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

function entryOf({ id, parkId, date, entryAt }: Visit): VisitEntry {
  return { id, parkId, date, entryAt };
}

/** Where the entry is, or would be. */
function placeOf(entries: Ledger['entries'], entry: VisitEntry, from: number): number {
  let low = from;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (newestFirst(entries[middle], entry) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function entriesAfter(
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
  const leaving = new Set(moves.map(({ before }) => before));
  const pieces: VisitEntry[][] = [];
  let from = 0;
  for (const visit of compact([...leaving, ...moves.map(({ after }) => after)]).sort(newestFirst)) {
    const at = placeOf(entries, visit, from);
    pieces.push(entries.slice(from, at), leaving.has(visit) ? [] : [entryOf(visit)]);
    from = entries[at]?.id === visit.id && leaving.has(visit) ? at + 1 : at;
  }
  return EMPTY_LEDGER.entries.concat(...pieces, entries.slice(from));
}

export function applyChanges(ledger: Ledger, changes: readonly VisitChange[]): Ledger {
  if (changes.length === 0) {
    return ledger;
  }
  return {
    entries: entriesAfter(ledger.entries, changes),
    parks: parksAfter(ledger.parks, changes),
  };
}

export function ledgerOf(visits: readonly Visit[]): Ledger {
  const arrivals = visits.map(after => ({ before: null, after }));
  return { entries: visits.map(entryOf).sort(newestFirst), parks: parksAfter({}, arrivals) };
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
