import { sortBy } from 'es-toolkit';
import type { Visit } from '../visits/visit';
import type { Credits } from './credits';
import { newestFirst, type Ledger } from './ledger';

/**
 * The ids of a visit's rides that are the first ever on their attraction. It takes this and later
 * visits from the park's tally, so the years before never need to be read.
 */
export function firstRidesOf(
  visit: Visit,
  ledger: Ledger,
  credits: Credits,
  find: (id: string) => Visit | undefined,
): Set<string> {
  const firsts = new Set<string>();
  const before = { ...ledger.parks[visit.parkId]?.attractions };
  for (const entry of ledger.entries) {
    if (newestFirst(entry, visit) > 0) {
      break;
    }
    const rides = entry.parkId === visit.parkId ? find(entry.id)?.rides : [];
    if (!rides) {
      return firsts;
    }
    rides.forEach(ride => (before[ride.attractionId] -= ride.count));
  }
  for (const { id, attractionId, count } of sortBy(visit.rides, ['at'])) {
    if (before[attractionId] === 0 && !(attractionId in credits)) {
      firsts.add(id);
    }
    before[attractionId] += count;
  }
  return firsts;
}
