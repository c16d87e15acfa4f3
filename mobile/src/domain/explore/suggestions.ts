import type { CatalogPark } from '@hanken/contract';
import { countBy, maxBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import { nearbyParks, type NearbyPark } from '../places/nearby';
import type { Park, Places } from '../places/places';
import { completionByPrefecture, type Completion } from '../progress/completion';
import type { Ledger } from '../progress/ledger';
import { isLocated } from './mapBox';
import { parksByProminence } from './prominence';

/** The visited parks, the one visited last first. Unlike the tallies, a ride leaves it the same. */
export type VisitCounts = Readonly<Record<string, number>>;

export const visitCountsOf = memoByIdentity((entries: Ledger['entries']): VisitCounts =>
  countBy(entries, entry => entry.parkId),
);

interface PrefectureCompletion extends Completion {
  region: string;
}

interface ParkSuggestions {
  /** Around the park that the user visits most, which needs no position. */
  around: { park: Park; nearby: NearbyPark[] } | null;
  largest: Park[];
}

const SHOWN = { prefectures: 3, nearby: 3, largest: 6 };
const FEW_LEFT = 2;

/** Begun, and half done or with few parks left. The closest to complete comes first. */
export function nearlyCompletePrefectures(
  parks: readonly CatalogPark[],
  visits: VisitCounts,
): PrefectureCompletion[] {
  return Object.entries(completionByPrefecture(parks, visits))
    .map(([region, completion]) => ({ region, ...completion }))
    .filter(
      ({ visited, remaining: { length: left } }) =>
        visited > 0 && left > 0 && left <= Math.max(FEW_LEFT, visited),
    )
    .sort((a, b) => a.remaining.length - b.remaining.length || b.visited - a.visited)
    .slice(0, SHOWN.prefectures);
}

export function suggestParks(places: Places, visits: VisitCounts): ParkSuggestions {
  const unvisited = parksByProminence(places).filter(
    park => !park.closed && isLocated(park) && !(park.id in visits),
  );
  const usual = maxBy(
    Object.keys(visits).map(places.park).filter(isLocated),
    ({ id }) => visits[id],
  );
  const nearby = usual ? nearbyParks(unvisited, usual).slice(0, SHOWN.nearby) : [];
  return {
    around: usual && nearby.length > 0 ? { park: usual, nearby } : null,
    largest: unvisited
      .slice(0, SHOWN.largest + SHOWN.nearby)
      .filter(park => !nearby.some(near => near.park === park))
      .slice(0, SHOWN.largest),
  };
}
