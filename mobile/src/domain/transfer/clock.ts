import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';
import { MINUTE, type Instant, type LocalDate } from '../time';
import type { Visit } from '../visits/visit';
import { MINUTES_PER_DAY } from './cells';

// A list gives times as minutes since a date's midnight, which may pass 24 hours. These convert
// with arithmetic alone, since they run for every ride of a lifetime.

const zoneNamed = memoize((name: string) => moment.tz.zone(name));

export function minutesInto(date: LocalDate, ms: number, zone: string): number {
  const minutesBehindUtc = zoneNamed(zone)?.utcOffset(ms) ?? 0;
  return Math.floor((ms - Date.parse(date)) / MINUTE - minutesBehindUtc);
}

export function msAt(date: LocalDate, minutes: number, zone: string): number {
  const wall = Date.parse(date) + minutes * MINUTE;
  return wall + (zoneNamed(zone)?.parse(wall) ?? 0) * MINUTE;
}

/** `09:05`, or `24:30` in the night that follows. */
export function clockText(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** A record's time in its visit's two days. One that an edit left outside them keeps its clock time. */
export function listedTime({ date, timeZone }: Visit, at: Instant): number {
  const minutes = minutesInto(date, Date.parse(at), timeZone);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days === 1 ? minutes : minutes - days * MINUTES_PER_DAY;
}
