import { sumBy } from 'es-toolkit';
import { compareText } from '../text';
import { MINUTE, toInstant, type Instant } from '../time';
import type { MealLog, NoteEntry, Photo, RideLog, Visit } from './visit';

export type TimelineItem = { id: string; at: Instant } & (
  | { kind: 'ride'; ride: RideLog }
  | { kind: 'meal'; meal: MealLog; photo: Photo | null }
  | { kind: 'note'; note: NoteEntry }
  | { kind: 'photos'; photos: Photo[] }
);

/** Photos within this long of each other, with nothing between them, share a row. */
const PHOTO_RUN = 15 * MINUTE;

export function timelineOf({ rides, meals, notes, photos }: Visit): TimelineItem[] {
  const onMeals = new Set(meals.map(meal => meal.photoId));
  const items: TimelineItem[] = [
    ...rides.map(ride => ({ kind: 'ride' as const, id: ride.id, at: ride.at, ride })),
    ...meals.map(meal => {
      const photo = photos.find(({ id }) => id === meal.photoId) ?? null;
      return { kind: 'meal' as const, id: meal.id, at: meal.at, meal, photo };
    }),
    ...notes.map(note => ({ kind: 'note' as const, id: note.id, at: note.at, note })),
    ...photos
      .filter(({ id }) => !onMeals.has(id))
      .map(photo => ({
        kind: 'photos' as const,
        id: photo.id,
        at: photo.takenAt,
        photos: [photo],
      })),
  ].sort((a, b) => compareText(a.at, b.at));

  const timeline: TimelineItem[] = [];
  for (const item of items) {
    const last = timeline.at(-1);
    if (
      item.kind === 'photos' &&
      last?.kind === 'photos' &&
      Date.parse(item.at) - Date.parse(last.at) <= PHOTO_RUN
    ) {
      last.photos.push(...item.photos);
    } else {
      timeline.push(item);
    }
  }
  return timeline;
}

/** Whether all its records come after its exit, as when they were logged from home as "now". */
export function wasLoggedAfterExit(visit: Visit): boolean {
  const [first] = timelineOf(visit);
  return first !== undefined && visit.exitAt !== null && first.at > visit.exitAt;
}

/** Spaces the timeline evenly between entry and exit, in the order that it has. */
export function spreadOverVisit(visit: Visit): Visit {
  if (visit.exitAt === null) {
    return visit;
  }
  const items = timelineOf(visit);
  const entry = Date.parse(visit.entryAt);
  const step = (Date.parse(visit.exitAt) - entry) / (items.length + 1);
  const times: Record<string, Instant> = {};
  items.forEach((item, index) => {
    for (const { id } of [item, ...photosIn(item)]) {
      times[id] = toInstant(entry + (index + 1) * step);
    }
  });
  const move = <T extends { id: string }>(record: T): T => ({ ...record, at: times[record.id] });
  return {
    ...visit,
    rides: visit.rides.map(move),
    meals: visit.meals.map(move),
    notes: visit.notes.map(move),
    photos: visit.photos.map(photo => ({ ...photo, takenAt: times[photo.id] })),
  };
}

export function photosIn(item: TimelineItem): Photo[] {
  if (item.kind === 'meal' && item.photo) {
    return [item.photo];
  }
  return item.kind === 'photos' ? item.photos : [];
}

export function rideCountOf(visit: Visit): number {
  return sumBy(visit.rides, ride => ride.count);
}

/** A record is one wait, whatever its count. Null when no wait was recorded. */
export function minutesWaited(visit: Visit): number | null {
  const waits = visit.rides.flatMap(ride => ride.waitMin ?? []);
  return waits.length === 0 ? null : sumBy(waits, minutes => minutes);
}

/** Between the two times as they are shown, without seconds. Null with no recorded exit. */
export function minutesInPark({ entryAt, exitAt }: Visit): number | null {
  const minuteOf = (at: Instant): number => Math.floor(Date.parse(at) / MINUTE);
  return exitAt === null ? null : minuteOf(exitAt) - minuteOf(entryAt);
}

/** Each attraction's count in this visit, in the order in which they were first logged. */
export function countsByAttraction(visit: Visit): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { attractionId, count } of visit.rides) {
    counts.set(attractionId, (counts.get(attractionId) ?? 0) + count);
  }
  return counts;
}
