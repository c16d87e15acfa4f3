import type { Catalog, CatalogAttraction, CatalogPark } from '@hanken/contract';
import { groupBy, once, startCase } from 'es-toolkit';
import { mergedId } from './merges';
import type { OwnEntries } from './ownEntries';

/** A catalog park, or one of the user's own, which has no point and only one name. */
export type Park = Omit<CatalogPark, 'nameJa' | 'reading' | 'lat' | 'lng'> & {
  nameJa: string | null;
  reading: string | null;
  lat: number | null;
  lng: number | null;
};

export type Attraction = CatalogAttraction;

/** The catalog and the user's own entries, as one. */
export interface Places {
  parks: readonly Park[];
  attractions: readonly Attraction[];
  /** An id that is unknown gives an entry named after it, so that its records still show. */
  park(id: string): Park;
  attraction(id: string): Attraction;
  attractionsOf(parkId: string): readonly Attraction[];
}

export const JAPAN = { country: 'JP', timeZone: 'Asia/Tokyo' } as const;

const UNNAMED = { nameJa: null, reading: null, aliases: [], closed: false };
const BLANK_PARK = {
  ...UNNAMED,
  country: '',
  region: '',
  lat: null,
  lng: null,
  timeZone: JAPAN.timeZone,
  genreTags: [],
  closedYear: null,
};
const BLANK_ATTRACTION = {
  ...UNNAMED,
  genre: 'other' as const,
  speedKmh: null,
  heightM: null,
  lengthM: null,
  openedYear: null,
};

function indexById<T extends { id: string }>(entries: readonly T[]): () => Map<string, T> {
  return once(() => new Map(entries.map(entry => [entry.id, entry])));
}

function unknownAttraction(id: string): Attraction {
  const [parkId, slug = id] = id.split('.');
  return { ...BLANK_ATTRACTION, id, parkId, name: startCase(slug) };
}

export function placesOf(catalog: Catalog, own: OwnEntries): Places {
  const parks: Park[] = [
    ...catalog.parks,
    ...own.parks.map(park => ({
      ...BLANK_PARK,
      ...park,
      country: park.timeZone === JAPAN.timeZone ? JAPAN.country : '',
    })),
  ];
  const attractions: Attraction[] = [
    ...catalog.attractions,
    ...own.attractions.map(attraction => ({ ...BLANK_ATTRACTION, ...attraction })),
  ];
  const parksById = indexById(parks);
  const attractionsById = indexById(attractions);
  const byPark = once(() => groupBy(attractions, attraction => attraction.parkId));
  return {
    parks,
    attractions,
    park: id =>
      parksById().get(mergedId(id, own.merges)) ?? { ...BLANK_PARK, id, name: startCase(id) },
    attraction: id => attractionsById().get(mergedId(id, own.merges)) ?? unknownAttraction(id),
    attractionsOf: parkId => byPark()[parkId] ?? [],
  };
}
