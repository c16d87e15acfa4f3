import { groupBy } from 'es-toolkit';
import type { Credits } from '../progress/credits';
import type { Visit } from '../visits/visit';
import { isOwn, type OwnEntries } from './ownEntries';

// Each function here gives back the object that it got when there is nothing to change.

export type Merges = OwnEntries['merges'];

/**
 * The id that an entry goes by now. One of the user's entries only ever gives way to another with a
 * lower id, so merges gathered from several backups can't form a loop.
 */
export function mergedId(id: string, merges: Merges): string {
  const next = isOwn(id) ? merges[id] : undefined;
  return next && (!isOwn(next) || next < id) ? mergedId(next, merges) : id;
}

export function applyMerges(visit: Visit, merges: Merges): Visit {
  function repoint<T extends { attractionId: string }>(record: T): T {
    const attractionId = mergedId(record.attractionId, merges);
    return attractionId === record.attractionId ? record : { ...record, attractionId };
  }
  const parkId = mergedId(visit.parkId, merges);
  const queue = visit.queue && repoint(visit.queue);
  const rides = visit.rides.map(repoint);
  const isSame =
    parkId === visit.parkId &&
    queue === visit.queue &&
    rides.every((ride, index) => ride === visit.rides[index]);
  // The zone stays, so that the visit keeps the date and the times that the user knows it by.
  return isSame ? visit : { ...visit, parkId, queue, rides };
}

/** Two marks that become one keep the earlier date. */
export function applyMergesToCredits(credits: Credits, merges: Merges): Credits {
  if (!Object.keys(merges).some(id => id in credits && mergedId(id, merges) !== id)) {
    return credits;
  }
  const merged: Credits = {};
  for (const [oldId, credit] of Object.entries(credits)) {
    const id = mergedId(oldId, merges);
    if (!merged[id] || credit.addedAt < merged[id].addedAt) {
      merged[id] = credit;
    }
  }
  return merged;
}

/**
 * Drops the entries that were merged, and moves a merged park's attractions with it. Those that then
 * share a park and a name become one, so apply the result's `merges` to visits and credits.
 */
export function applyMergesToOwnEntries(own: OwnEntries): OwnEntries {
  const merges = { ...own.merges };
  const remains = ({ id }: { id: string }): boolean => mergedId(id, merges) === id;
  const moved = own.attractions.filter(remains).map(attraction => {
    const parkId = mergedId(attraction.parkId, merges);
    return parkId === attraction.parkId ? attraction : { ...attraction, parkId };
  });
  for (const twins of Object.values(groupBy(moved, ({ parkId, name }) => `${parkId}/${name}`))) {
    const [kept, ...others] = twins.map(({ id }) => id).sort();
    others.forEach(id => (merges[id] = kept));
  }
  const parks = own.parks.filter(remains);
  const attractions = moved.filter(remains);
  const isSame =
    parks.length === own.parks.length &&
    own.attractions.every((attraction, index) => attraction === attractions[index]);
  return isSame ? own : { parks, attractions, merges };
}
