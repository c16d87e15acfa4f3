import { addDays, endOfParkDay, localDateOf, SECOND, toInstant, wallTimeOf } from '../time';
import type { Visit } from './visit';

export function openVisit(id: string, park: { id: string; timeZone: string }, now: number): Visit {
  const at = toInstant(now);
  return {
    id,
    parkId: park.id,
    timeZone: park.timeZone,
    date: localDateOf(now, park.timeZone),
    entryAt: at,
    exitAt: null,
    weather: null,
    companions: [],
    note: '',
    isBackfilled: false,
    status: 'active',
    queue: null,
    createdAt: at,
    updatedAt: at,
    rides: [],
    meals: [],
    photos: [],
    notes: [],
  };
}

export function isBlank({ rides, meals, photos, notes, companions, note }: Visit): boolean {
  return [rides, meals, photos, notes, companions, note].every(part => part.length === 0);
}

/** Whether the park's clock has reached 04:00 on the day after the visit's date. */
export function isDayOver(visit: Visit, now: number): boolean {
  return wallTimeOf(now, visit.timeZone) >= endOfParkDay(visit.date);
}

export function closeWithoutExit(visit: Visit): Visit {
  return { ...visit, status: 'closed', exitAt: null, queue: null };
}

/** Never fails, even at once or with the clock set back. */
export function checkOut(visit: Visit, now: number): Visit {
  const exitAt = toInstant(Math.max(now, Date.parse(visit.entryAt) + SECOND));
  return { ...closeWithoutExit(visit), exitAt };
}

export function canResume(visit: Visit, now: number): boolean {
  return visit.status === 'closed' && !visit.isBackfilled && !isDayOver(visit, now);
}

export function resume(visit: Visit): Visit {
  return { ...visit, status: 'active', exitAt: null };
}

/** Whether the visit closed itself at 04:00 today, so that its user may still be in the park. */
export function closedItselfToday(visit: Visit, now: number): boolean {
  return (
    visit.status === 'closed' &&
    visit.exitAt === null &&
    !visit.isBackfilled &&
    isDayOver(visit, now) &&
    localDateOf(now, visit.timeZone) === addDays(visit.date, 1)
  );
}
