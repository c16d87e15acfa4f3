import { Refusal } from '../refusal';
import {
  addDays,
  datePart,
  DAY_ENDS,
  daysBetween,
  endOfParkDay,
  instantOf,
  localDateOf,
  shiftDays,
  timePart,
  toInstant,
  wallTimeOf,
  type Instant,
  type WallTime,
} from '../time';
import { LIMITS, type Visit } from './visit';

const CLOSING_TIMES = ['18:00', '21:00'];

export interface TimesInput {
  entry: WallTime;
  exit: WallTime | null;
}

/** The key of a message, for each field that is wrong. */
export type TimesFaults = Partial<Record<keyof TimesInput, string>>;

export function timesOf({ entryAt, exitAt, timeZone }: Visit): TimesInput {
  return { entry: wallTimeOf(entryAt, timeZone), exit: exitAt && wallTimeOf(exitAt, timeZone) };
}

/** A field that still shows the stored minute keeps the stored seconds. */
function resolve(wall: WallTime, stored: Instant | null, zone: string): Instant {
  return stored && wallTimeOf(stored, zone) === wall ? stored : instantOf(wall, zone);
}

function resolveBoth(visit: Visit, { entry, exit }: TimesInput): Pick<Visit, 'entryAt' | 'exitAt'> {
  return {
    entryAt: resolve(entry, visit.entryAt, visit.timeZone),
    exitAt: exit && resolve(exit, visit.exitAt, visit.timeZone),
  };
}

export function checkTimes(visit: Visit, input: TimesInput, now: number): TimesFaults {
  const { entryAt, exitAt } = resolveBoth(visit, input);
  const faults: TimesFaults = {};
  if (entryAt !== visit.entryAt && entryAt > toInstant(now)) {
    faults.entry = 'rules.future';
  } else if (datePart(input.entry) < LIMITS.firstDate) {
    faults.entry = 'rules.tooEarly';
  }
  if (exitAt !== null && exitAt <= entryAt) {
    faults.exit = 'rules.exitBeforeEntry';
  } else if (exitAt !== null && exitAt !== visit.exitAt && exitAt > toInstant(now)) {
    faults.exit = 'rules.future';
  }
  return faults;
}

/** What a form shows once its entry has changed: the exit follows it to another date. */
export function withEntry({ entry, exit }: TimesInput, next: WallTime): TimesInput {
  const days = daysBetween(datePart(entry), datePart(next));
  return { entry: next, exit: exit && `${addDays(datePart(exit), days)}T${timePart(exit)}` };
}

/** Where the exit's picker starts: now until the park's day ends, and then a likely closing time. */
export function suggestedExit(entry: WallTime, zone: string, now: number): WallTime {
  const clock = wallTimeOf(now, zone);
  const dayEnd = endOfParkDay(datePart(entry));
  const closings = CLOSING_TIMES.map(time => `${datePart(entry)}T${time}`);
  return clock < dayEnd ? clock : (closings.find(closing => closing > entry) ?? dayEnd);
}

function moveRecords(visit: Visit, days: number): Partial<Visit> {
  const shift = (at: Instant): Instant => shiftDays(at, days, visit.timeZone);
  const move = <T extends { at: Instant }>(record: T): T => ({ ...record, at: shift(record.at) });
  return {
    rides: visit.rides.map(move),
    meals: visit.meals.map(move),
    notes: visit.notes.map(move),
    photos: visit.photos.map(photo => ({ ...photo, takenAt: shift(photo.takenAt) })),
  };
}

/** An exit closes the visit. Another date closes it too, back-fills it and takes its records. */
export function retime(visit: Visit, input: TimesInput, now: number): Visit {
  const [fault] = Object.values(checkTimes(visit, input, now));
  if (fault) {
    throw new Refusal(fault);
  }
  const times = resolveBoth(visit, input);
  const date = localDateOf(times.entryAt, visit.timeZone);
  const moved = date !== visit.date;
  return {
    ...visit,
    ...times,
    ...(moved && {
      date,
      isBackfilled: true,
      ...moveRecords(visit, daysBetween(visit.date, date)),
    }),
    ...((moved || times.exitAt !== null) && { status: 'closed', queue: null }),
  };
}

/** Now while the visit is active; afterwards the end of its timeline, so on its own date. */
export function defaultRecordTime(visit: Visit, now: number): Instant {
  if (visit.status === 'active') {
    return toInstant(Math.max(now, Date.parse(visit.entryAt)));
  }
  const times = [...visit.rides, ...visit.meals, ...visit.notes].map(({ at }) => at);
  const last = [...times, ...visit.photos.map(({ takenAt }) => takenAt)].sort().at(-1);
  // The millisecond keeps records in the order that they were logged in.
  return last && last >= visit.entryAt ? toInstant(Date.parse(last) + 1) : visit.entryAt;
}

/** Places `HH:mm` in the visit's day. Small hours before the entry are the night that follows. */
export function timeInVisit(visit: Visit, time: string): Instant {
  const entryTime = timePart(wallTimeOf(visit.entryAt, visit.timeZone));
  const date = time < DAY_ENDS && time < entryTime ? addDays(visit.date, 1) : visit.date;
  return instantOf(`${date}T${time}`, visit.timeZone);
}

export function isFutureTime(visit: Visit, time: string | null, now: number): boolean {
  return time !== null && timeInVisit(visit, time) > toInstant(now);
}
