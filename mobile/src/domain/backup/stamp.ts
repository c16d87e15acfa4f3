import { sumBy } from 'es-toolkit';
import { DAY } from '../time';
import type { Visit } from '../visits/visit';

/**
 * Tells a launch whether the log has changed since its snapshot, far quicker than a checksum could.
 * An edit moves `updatedAt`. What is no edit adds or removes records, shares a photo, or is a merge,
 * which shows among the snapshot's own entries.
 */
export function stampOf(visits: readonly Visit[]): string {
  let [times, records, details, pictures] = [0, 0, 0, 0];
  for (const visit of visits) {
    const { exitAt, weather, companions, note } = visit;
    times += Date.parse(visit.updatedAt) % (1000 * DAY);
    records += visit.rides.length + visit.meals.length + visit.notes.length;
    details += `${exitAt ?? ''},${weather ?? ''},${companions.join()},${note}`.length;
    pictures += sumBy(visit.photos, photo => 1 + (photo.sharedRemoteKey?.length ?? 0));
  }
  return [visits.length, times, records, details, pictures].join('.');
}
