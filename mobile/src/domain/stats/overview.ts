import { GENRES, type Genre } from '@hanken/contract';
import { countBy, sumBy, uniqBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import { countCoasterCredits, type Credits } from '../progress/credits';
import { entriesByYear, type Ledger, type ParkTally } from '../progress/ledger';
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
  /** The genres that were ridden, the most ridden first and "other" last. */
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

/** Each visited park's latest entry. */
const latestEntries = memoByIdentity((entries: Ledger['entries']) =>
  uniqBy(entries, entry => entry.parkId),
);

/** Remembered for each park, so that a new ride looks only at its own. */
const ridesByGenre = memoByIdentity((places: Places) =>
  memoByIdentity(({ attractions }: ParkTally) => {
    const rides: Partial<Record<Genre, number>> = {};
    for (const id of Object.keys(attractions)) {
      const { genre } = places.attraction(id);
      rides[genre] = (rides[genre] ?? 0) + attractions[id];
    }
    return rides;
  }),
);

function rankParks({ entries, parks }: Ledger): Overview['parks'] {
  return latestEntries(entries)
    .map(({ parkId: id, entryAt }) => ({
      id,
      lastAt: entryAt,
      count: parks[id].visits,
      rides: parks[id].rides,
    }))
    .sort(byCount);
}

function rankGenres(tallies: ParkTally[], places: Places): Overview['genres'] {
  const byPark = tallies.map(ridesByGenre(places));
  return GENRES.map(genre => ({ genre, rides: sumBy(byPark, rides => rides[genre] ?? 0) }))
    .filter(slice => slice.rides > 0)
    .sort((a, b) => Number(a.genre === 'other') - Number(b.genre === 'other') || b.rides - a.rides);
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
    genres: rankGenres(Object.values(ledger.parks), places),
  };
}
