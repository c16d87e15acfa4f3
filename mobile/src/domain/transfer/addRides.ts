import { toInstant } from '../time';
import { closeWithoutExit, openVisit } from '../visits/lifecycle';
import type { Visit } from '../visits/visit';
import { MINUTES_PER_DAY } from './cells';
import { listedTime, msAt } from './clock';
import type { Addition } from './plan';

/** In minutes: the entry of a day that has no times, and the end of a park's night. */
const USUAL_ENTRY = 10 * 60;
const NIGHT_ENDS = 4 * 60;

function entryOf({ rides }: Addition): number {
  const times = rides.flatMap(({ time }) => time ?? []).sort((a, b) => a - b);
  const first = times.find(time => time >= NIGHT_ENDS) ?? times[0];
  return rides[0].entry ?? (first < MINUTES_PER_DAY ? first : USUAL_ENTRY);
}

export function backfilledVisit(id: string, addition: Addition, now: number): Visit {
  const { parkId, timeZone } = addition.rides[0];
  const entry = Math.min(now, msAt(addition.date, entryOf(addition), timeZone));
  const visit = closeWithoutExit(openVisit(id, { id: parkId, timeZone }, entry));
  return { ...visit, isBackfilled: true, createdAt: toInstant(now) };
}

/** A ride with no time stands at the entry. Small hours before the entry are the night that follows. */
export function addRides(
  visit: Visit,
  { rides }: Addition,
  newId: () => string,
  now: number,
): Visit {
  const entry = listedTime(visit, visit.entryAt);
  function instantAt(time: number): string {
    const minutes = time < Math.min(entry, NIGHT_ENDS) ? time + MINUTES_PER_DAY : time;
    const ms = msAt(visit.date, minutes, visit.timeZone);
    return toInstant(ms <= now ? ms : msAt(visit.date, time, visit.timeZone));
  }
  const added = rides.map(({ attractionId, count, seat, waitMin, time, note }) => ({
    id: newId(),
    visitId: visit.id,
    attractionId,
    count,
    seat,
    waitMin,
    at: time === null ? visit.entryAt : instantAt(time),
    note,
  }));
  return { ...visit, rides: [...visit.rides, ...added], updatedAt: toInstant(now) };
}
