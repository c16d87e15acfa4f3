import { memoByIdentity } from '../memo';
import type { Attraction, Park, Places } from '../places/places';
import { isInScope, WORLD, type Scope } from '../progress/completion';
import { hasRidden, type Credits } from '../progress/credits';
import type { Ledger } from '../progress/ledger';
import { createCatalogSearch, type CatalogHit } from '../search/catalogSearch';
import { parksByProminence } from './prominence';

export type Hit = CatalogHit<Park, Attraction>;

/** One of a park's genre tags, or an attraction's genre. Some words, such as `water`, are both. */
export interface GenreFilter {
  of: Hit['kind'];
  value: string;
}

export interface Filters {
  scope: Scope;
  genre: GenreFilter | null;
  /** For an attraction this asks whether it was ridden. */
  visited: boolean | null;
}

export const NO_FILTERS: Filters = { scope: WORLD, genre: null, visited: null };

/** What there is, and what the user has done of it. */
export interface Explored {
  places: Places;
  ledger: Ledger;
  credits: Credits;
}

export const searchOf = memoByIdentity((places: Places) =>
  createCatalogSearch(places.parks, places.attractions),
);

export function hasFilters({ scope, genre, visited }: Filters): boolean {
  return scope !== WORLD || genre !== null || visited !== null;
}

function testOf(
  { places, ledger, credits }: Explored,
  { scope, genre, visited }: Filters,
): (hit: Hit) => boolean {
  function isOfGenre(hit: Hit, { of, value }: GenreFilter): boolean {
    if (of === 'park') {
      return hit.park.genreTags.includes(value);
    }
    return hit.kind === 'attraction'
      ? hit.attraction.genre === value
      : places.attractionsOf(hit.park.id).some(attraction => attraction.genre === value);
  }
  const isDone = (hit: Hit): boolean =>
    hit.kind === 'park' ? hit.park.id in ledger.parks : hasRidden(ledger, credits, hit.attraction);
  return hit =>
    isInScope(hit.park, scope) &&
    (genre === null || isOfGenre(hit, genre)) &&
    (visited === null || isDone(hit) === visited);
}

/** The best matches for what was typed, among the entries that pass every filter. */
export function findPlaces(
  explored: Explored,
  query: string,
  filters: Filters,
  limit: number,
): Hit[] {
  return searchOf(explored.places)
    .search(query, { limit, where: testOf(explored, filters) })
    .map(match => match.item);
}

const parkHits = memoByIdentity((places: Places) =>
  parksByProminence(places).map((park): Hit => ({ kind: 'park', park })),
);

const attractionHits = memoByIdentity((places: Places) => {
  const byGenre: Record<string, Hit[]> = {};
  for (const closed of [false, true]) {
    for (const park of parksByProminence(places)) {
      for (const attraction of places.attractionsOf(park.id)) {
        if (attraction.closed === closed) {
          (byGenre[attraction.genre] ??= []).push({ kind: 'attraction', attraction, park });
        }
      }
    }
  }
  return byGenre;
});

/** With nothing typed: every park that passes, or every attraction when the genre is one of theirs. */
export function browsePlaces(explored: Explored, filters: Filters): Hit[] {
  const { places } = explored;
  const { genre } = filters;
  const all = genre?.of === 'attraction' ? attractionHits(places)[genre.value] : parkHits(places);
  return (all ?? []).filter(testOf(explored, filters));
}
