import { createMatcherBy, type Matcher, type Named } from './matcher';

interface SearchablePark extends Named {
  id: string;
  /** An ISO code. A park of the user's own may have none. */
  country: string | null;
  closed: boolean;
}

interface SearchableAttraction extends Named {
  parkId: string;
  closed: boolean;
}

export type CatalogHit<P, A> =
  { kind: 'park'; park: P } | { kind: 'attraction'; attraction: A; park: P };

/**
 * Searches parks and attractions together. A park's name may qualify a ride ("usj jaws"). Between
 * equal matches, open comes before closed, then Japan before overseas, parks before attractions,
 * and larger parks before smaller. An attraction whose park is not given is left out.
 */
export function createCatalogSearch<P extends SearchablePark, A extends SearchableAttraction>(
  parks: readonly P[],
  attractions: readonly A[],
): Matcher<CatalogHit<P, A>> {
  let matcher: Matcher<CatalogHit<P, A>> | undefined;
  const load = (): Matcher<CatalogHit<P, A>> =>
    (matcher ??= matchHits(inTieOrder(parks, attractions)));
  return {
    search: (query, options) => (query.trim() ? load().search(query, options) : []),
    prepare() {
      if (matcher) {
        return matcher.prepare();
      }
      // Putting the catalog in order is a step's worth of work by itself.
      load();
      return false;
    },
  };
}

function matchHits<P extends Named, A extends Named>(
  hits: CatalogHit<P, A>[],
): Matcher<CatalogHit<P, A>> {
  const parkIndex = new Map<P, number>();
  hits.forEach((hit, index) => hit.kind === 'park' && parkIndex.set(hit.park, index));
  return createMatcherBy(hits, hit => (hit.kind === 'park' ? hit.park : hit.attraction), {
    parentOf: index => parkIndex.get(hits[index].park),
  });
}

function inTieOrder<P extends SearchablePark, A extends SearchableAttraction>(
  parks: readonly P[],
  attractions: readonly A[],
): CatalogHit<P, A>[] {
  const lineUps = new Map(parks.map(park => [park.id, { park, rides: [] as A[] }]));
  attractions.forEach(ride => lineUps.get(ride.parkId)?.rides.push(ride));
  // The catalog holds no attendance, and a long line-up is the nearest sign of a well-known park.
  const largestFirst = [...lineUps.values()].sort((a, b) => b.rides.length - a.rides.length);

  const [CLOSED, OVERSEAS, RIDE] = [4, 2, 1];
  const groups = Array.from({ length: 8 }, (): CatalogHit<P, A>[] => []);
  for (const { park, rides } of largestFirst) {
    const place = park.country === 'JP' ? 0 : OVERSEAS;
    groups[(park.closed ? CLOSED : 0) + place].push({ kind: 'park', park });
    rides.forEach(attraction => {
      const state = park.closed || attraction.closed ? CLOSED : 0;
      groups[state + place + RIDE].push({ kind: 'attraction', attraction, park });
    });
  }
  return groups.reduce((all, group) => all.concat(group));
}
