import {
  addDays,
  datePart,
  DAY_ENDS,
  MINUTE,
  timePart,
  toInstant,
  wallTimeOf,
  type Instant,
  type WallTime,
} from '../time';
import { timeInVisit, type TimesInput } from './times';
import type { Visit } from './visit';

// A time picker gives an hour and a minute. These find the date that the user means by them.

const daysAway = (wall: WallTime, days: number): WallTime =>
  `${addDays(datePart(wall), days)}T${timePart(wall)}`;

/** Past midnight, but still the night of the park day before. */
export function isSmallHours(wall: WallTime): boolean {
  return timePart(wall) < DAY_ENDS;
}

/** Just after midnight, a daytime entry is yesterday's. */
export function withEntryTime({ exit }: TimesInput, picked: WallTime, clock: WallTime): TimesInput {
  const isYesterday = picked > clock && isSmallHours(clock) && !isSmallHours(picked);
  return { entry: isYesterday ? daysAway(picked, -1) : picked, exit };
}

/** An exit falls in the entry's park day, unless the user has dated it a day or more later. */
export function withExitTime({ entry, exit }: TimesInput, picked: WallTime): TimesInput {
  const sameDate = `${datePart(entry)}T${timePart(picked)}`;
  if (exit !== null && exit >= daysAway(entry, 1)) {
    return { entry, exit: picked };
  }
  if (sameDate >= entry) {
    return { entry, exit: sameDate };
  }
  return {
    entry,
    exit: isSmallHours(picked) && !isSmallHours(entry) ? daysAway(sameDate, 1) : picked,
  };
}

/** `HH:mm` some minutes on in a visit that is over. Null when that is past its end. */
export function laterInVisit(
  visit: Visit,
  from: Instant,
  minutes: number,
  now: number,
): string | null {
  const time = timePart(wallTimeOf(Date.parse(from) + minutes * MINUTE, visit.timeZone));
  const at = timeInVisit(visit, time);
  return at > from && at <= (visit.exitAt ?? toInstant(now)) ? time : null;
}
