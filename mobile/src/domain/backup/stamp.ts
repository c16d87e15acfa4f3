import { sumBy } from 'es-toolkit';
import { DAY } from '../time';
import type { Visit } from '../visits/visit';

/**
 * Tells a launch whether the log has changed since its snapshot, far quicker than a checksum could.
 * An edit moves `updatedAt`. What is no edit adds or removes records, shares a photo, or is a merge,
 * which shows among the snapshot's own entries.
 */
export function stampOf(visits: readonly Visit[]): string {
  return [
    visits.length,
    sumBy(visits, ({ updatedAt }) => Date.parse(updatedAt) % (1000 * DAY)),
    sumBy(visits, each => each.rides.length + each.meals.length + each.notes.length),
    sumBy(visits, each => [each.exitAt, each.weather, each.companions, each.note].join().length),
    sumBy(visits, ({ photos }) => sumBy(photos, each => 1 + (each.sharedRemoteKey?.length ?? 0))),
  ].join('.');
}
