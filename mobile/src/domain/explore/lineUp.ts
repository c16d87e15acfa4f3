import { GENRES, type Genre } from '@hanken/contract';
import { groupBy, unionBy } from 'es-toolkit';
import { inPickerOrder } from '../places/pickerOrder';
import type { Attraction, Park } from '../places/places';
import { hasRidden } from '../progress/credits';
import type { Explored } from './filters';

/**
 * A park's attractions. As with parks, a closed one counts only if it was ridden, so `ridden` out of
 * `ridden` + `unridden` can always be completed. At a closed park, where none can, all of them count.
 */
export interface LineUp {
  all: Attraction[];
  ridden: Attraction[];
  unridden: Attraction[];
}

export function lineUpOf({ places, ledger, credits }: Explored, park: Park): LineUp {
  const counts = ledger.parks[park.id]?.attractions ?? {};
  const logged = Object.keys(counts).map(places.attraction);
  const all = inPickerOrder(
    unionBy(places.attractionsOf(park.id), logged, ({ id }) => id),
    counts,
  );
  const isRidden = ({ id }: Attraction): boolean =>
    hasRidden(ledger, credits, { id, parkId: park.id });
  return {
    all,
    ridden: all.filter(isRidden),
    unridden: all.filter(each => !isRidden(each) && (park.closed || !each.closed)),
  };
}

export type Shelf = Genre | 'closed';

/** By genre, with what an open park has lost at the end. Empty shelves are left out. */
export function shelve(attractions: readonly Attraction[], park: Park): [Shelf, Attraction[]][] {
  const shelves = groupBy(attractions, ({ closed, genre }): Shelf =>
    closed && !park.closed ? 'closed' : genre,
  );
  return [...GENRES, 'closed' as const]
    .filter(shelf => shelf in shelves)
    .map(shelf => [shelf, shelves[shelf]]);
}
