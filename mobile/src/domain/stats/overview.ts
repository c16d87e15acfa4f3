import { GENRES, type Genre } from '@hanken/contract';
import { countBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import { countCoasterCredits, type Credits } from '../progress/credits';
import { entriesByYear, type Ledger } from '../progress/ledger';
import { totalsOf } from '../progress/totals';
import { monthOf, type Period } from './period';
import { byCount, type Counted } from './ranking';

/** The figures that a ledger gives, with no visit read. */
export interface Overview {
  days: number;
  visits: number;
  rides: number;
  meals: number;
  coasters: number;
  /** Ranked by visits. */
  parks: (Counted & { rides: number })[];
  /** The genres that were ridden, the most ridden first. */
  genres: { genre: Genre; rides: number }[];
}

const datesOf = memoByIdentity((entries: Ledger['entries']) => [
  ...new Set(entries.map(entry => entry.date)),
]);

/** The days visited in each month that has any. */
export const daysByMonth = memoByIdentity(
  (entries: Ledger['entries']): Partial<Record<Period, number>> =>
    countBy(datesOf(entries), monthOf),
);

/** The latest first. */
export function yearsVisited(entries: Ledger['entries']): Period[] {
  return Object.keys(entriesByYear(entries)).reverse();
}

function rankParks({ entries, parks }: Ledger): Overview['parks'] {
  const ranked = new Map<string, Overview['parks'][number]>();
  for (const { parkId: id, entryAt } of entries) {
    if (!ranked.has(id)) {
      ranked.set(id, { id, lastAt: entryAt, count: parks[id].visits, rides: parks[id].rides });
    }
  }
  return [...ranked.values()].sort(byCount);
}

function rankGenres({ parks }: Ledger, places: Places): Overview['genres'] {
  const rides: Partial<Record<Genre, number>> = {};
  for (const { attractions } of Object.values(parks)) {
    for (const id of Object.keys(attractions)) {
      const { genre } = places.attraction(id);
      rides[genre] = (rides[genre] ?? 0) + attractions[id];
    }
  }
  return GENRES.map(genre => ({ genre, rides: rides[genre] ?? 0 }))
    .filter(slice => slice.rides > 0)
    .sort((a, b) => b.rides - a.rides);
}

export function overviewOf(ledger: Ledger, credits: Credits, places: Places): Overview {
  const { rides, meals } = totalsOf(ledger);
  return {
    days: datesOf(ledger.entries).length,
    visits: ledger.entries.length,
    rides,
    meals,
    coasters: countCoasterCredits(ledger, credits, places),
    parks: rankParks(ledger),
    genres: rankGenres(ledger, places),
  };
}
