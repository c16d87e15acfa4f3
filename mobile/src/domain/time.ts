import moment from 'moment-timezone';

/** A moment in UTC, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;
/** `YYYY-MM-DD` on a park's calendar. */
export type LocalDate = string;
/** `YYYY-MM-DDTHH:mm` on a park's clock. */
export type WallTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A park's day runs past midnight, until this time. */
export const DAY_ENDS = '04:00';

export function toInstant(ms: number): Instant {
  return new Date(ms).toISOString();
}

export function wallTimeOf(at: Instant | number, zone: string): WallTime {
  const ms = typeof at === 'number' ? at : Date.parse(at);
  const minutesBehindUtc = moment.tz.zone(zone)?.utcOffset(ms) ?? 0;
  return toInstant(ms - minutesBehindUtc * MINUTE).slice(0, 16);
}

export function instantOf(wall: WallTime, zone: string): Instant {
  return moment.tz(wall, zone).toISOString();
}

export function datePart(wall: WallTime): LocalDate {
  return wall.slice(0, 10);
}

export function timePart(wall: WallTime): string {
  return wall.slice(11, 16);
}

export function localDateOf(at: Instant | number, zone: string): LocalDate {
  return datePart(wallTimeOf(at, zone));
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return datePart(toInstant(Date.parse(date) + days * DAY));
}

export function endOfParkDay(date: LocalDate): WallTime {
  return `${addDays(date, 1)}T${DAY_ENDS}`;
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY);
}

/** The same time on the park's clock, some days away, whatever daylight saving does between. */
export function shiftDays(at: Instant, days: number, zone: string): Instant {
  return moment.tz(at, zone).add(days, 'days').toISOString();
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}
