import { addDays, localDateOf, type WallTime } from '../time';
import { closeWithoutExit, openVisit } from '../visits/lifecycle';
import { plainRide, saveRide } from '../visits/records';
import { checkTimes, retime, type TimesFaults, type TimesInput } from '../visits/times';
import type { Visit, Weather } from '../visits/visit';

export interface PastVisitInput extends TimesInput {
  weather: Weather | null;
  /** Each becomes one ride, at the time of entry. */
  attractionIds: string[];
}

interface VisitedPark {
  id: string;
  timeZone: string;
  closedYear: number | null;
}

const USUAL_ENTRY = '10:00';

/** Yesterday morning, or for a park that has closed, the start of its last year. */
export function suggestedEntry({ timeZone, closedYear }: VisitedPark, now: number): WallTime {
  const yesterday = addDays(localDateOf(now, timeZone), -1);
  const lastYear = closedYear === null ? yesterday : `${closedYear}-01-01`;
  return `${lastYear < yesterday ? lastYear : yesterday}T${USUAL_ENTRY}`;
}

export function checkPastVisit(park: VisitedPark, times: TimesInput, now: number): TimesFaults {
  return checkTimes(openVisit('', park, now), times, now);
}

/** Closed from the start, so that it never disturbs the active visit. */
export function pastVisit(
  id: string,
  park: VisitedPark,
  { weather, attractionIds, ...times }: PastVisitInput,
  now: number,
  newId: () => string,
): Visit {
  const blank = { ...closeWithoutExit(openVisit(id, park, now)), weather, isBackfilled: true };
  return attractionIds.reduce(
    (visit, attractionId) => saveRide(visit, newId(), plainRide(attractionId), now),
    retime(blank, times, now),
  );
}
