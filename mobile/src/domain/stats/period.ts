import type { LocalDate } from '../time';

/** `YYYY`, `YYYY-MM` or `ALL_TIME`: how the dates in it begin, each on its own park's calendar. */
export type Period = string;

export const ALL_TIME = '';

export function yearOf(date: LocalDate | Period): Period {
  return date.slice(0, 4);
}

export function monthOf(date: LocalDate): Period {
  return date.slice(0, 7);
}

export function isYear(period: Period): boolean {
  return period.length === 4;
}

export function monthsOf(year: Period): Period[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

export function periodBefore(period: Period): Period {
  const lastYear = String(Number(yearOf(period)) - 1);
  if (isYear(period)) {
    return lastYear;
  }
  const months = monthsOf(yearOf(period));
  return months[months.indexOf(period) - 1] ?? `${lastYear}-12`;
}

export function within<T extends { date: LocalDate }>(period: Period, dated: readonly T[]): T[] {
  return dated.filter(({ date }) => date.startsWith(period));
}

export function hasAnyIn(period: Period, dated: readonly { date: LocalDate }[]): boolean {
  return dated.some(({ date }) => date.startsWith(period));
}
