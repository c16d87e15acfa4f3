import type { CatalogAttraction, CatalogPark } from '@hanken/contract';
import { groupBy, memoize, sortBy } from 'es-toolkit';
import catalog from '../../mobile/assets/catalog.json';

/** The catalog has no closing year for attractions. This much life keeps their rides believable. */
const ASSUMED_LIFE_YEARS = 12;
const FEWEST_ATTRACTIONS = 3;

export interface Destination {
  park: CatalogPark;
  /** The fastest first, and children's rides last. */
  attractions: CatalogAttraction[];
}

const attractionsByPark = groupBy(
  sortBy(catalog.attractions, [
    ({ speedKmh }) => -(speedKmh ?? 0),
    ({ genre }) => genre === 'kids',
  ]),
  attraction => attraction.parkId,
);

function ranIn(year: number, { openedYear, closed }: CatalogAttraction): boolean {
  const age = year - (openedYear ?? 0);
  return age > 0 && (!closed || age < ASSUMED_LIFE_YEARS);
}

/** The parks that were open all through a year, with what ran there. The largest come first. */
export const destinationsIn = memoize((year: number): Destination[] => {
  const open = catalog.parks
    .filter(park => !park.closed || year < (park.closedYear ?? 0))
    .map(park => ({
      park,
      attractions: (attractionsByPark[park.id] ?? []).filter(attraction => ranIn(year, attraction)),
    }))
    .filter(({ attractions }) => attractions.length >= FEWEST_ATTRACTIONS);
  return sortBy(open, [({ attractions }) => -attractions.length]);
});
