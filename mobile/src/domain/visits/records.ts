import { Refusal } from '../refusal';
import { MINUTE, toInstant, type Instant } from '../time';
import type { MealInput, NoteInput, PhotoFile, RideInput } from './inputs';
import { defaultRecordTime, isFutureTime, timeInVisit } from './times';
import { LIMITS, type MealLog, type NoteEntry, type RideLog, type Visit } from './visit';

export interface RecordsByKind {
  rides: RideLog;
  meals: MealLog;
  notes: NoteEntry;
}
export type RecordKind = keyof RecordsByKind;

/** Adds the record, or replaces the one with its id, so that saving twice makes one. */
export function putRecord<K extends RecordKind>(
  visit: Visit,
  kind: K,
  record: RecordsByKind[K],
): Visit {
  const records: { id: string }[] = visit[kind];
  return {
    ...visit,
    [kind]: records.some(({ id }) => id === record.id)
      ? records.map(other => (other.id === record.id ? record : other))
      : [...records, record],
  };
}

export function removeRecord(visit: Visit, kind: RecordKind, id: string): Visit {
  return { ...visit, [kind]: visit[kind].filter(record => record.id !== id) };
}

function place(
  visit: Visit,
  kind: RecordKind,
  id: string,
  time: string | null,
  now: number,
): { id: string; visitId: string; at: Instant } {
  if (isFutureTime(visit, time, now)) {
    throw new Refusal('rules.future');
  }
  const at =
    time === null
      ? (visit[kind].find(record => record.id === id)?.at ?? defaultRecordTime(visit, now))
      : timeInVisit(visit, time);
  return { id, visitId: visit.id, at };
}

/** One ride, now, with nothing else known. */
export function plainRide(attractionId: string): RideInput {
  return { attractionId, count: 1, waitMin: null, seat: '', note: '', time: null };
}

export function startQueue(visit: Visit, attractionId: string, now: number): Visit {
  if (visit.status !== 'active') {
    throw new Refusal('rules.notActive');
  }
  return { ...visit, queue: { attractionId, startedAt: toInstant(now) } };
}

export function minutesInQueue({ startedAt }: { startedAt: Instant }, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(startedAt)) / MINUTE));
}

/**
 * A ride taken now on the attraction being queued for ends the queue, whose timer gives the wait
 * unless one was typed. A timer that ran past the longest wait was forgotten, and gives none.
 */
export function saveRide(visit: Visit, id: string, input: RideInput, now: number): Visit {
  const { time, ...fields } = input;
  const ride = { ...fields, ...place(visit, 'rides', id, time, now) };
  const isBoarding = time === null && !visit.rides.some(other => other.id === id);
  if (!isBoarding || visit.queue?.attractionId !== ride.attractionId) {
    return putRecord(visit, 'rides', ride);
  }
  const timed = minutesInQueue(visit.queue, now);
  const waitMin = ride.waitMin ?? (timed <= LIMITS.waitMin.max ? timed : null);
  return putRecord({ ...visit, queue: null }, 'rides', { ...ride, waitMin });
}

export function saveNote(visit: Visit, id: string, { text, time }: NoteInput, now: number): Visit {
  return putRecord(visit, 'notes', { text, ...place(visit, 'notes', id, time, now) });
}

export function addPhotos(visit: Visit, files: PhotoFile[], takenAt: Instant): Visit {
  const added = files
    .filter(file => !visit.photos.some(({ id }) => id === file.id))
    .map(file => ({ ...file, visitId: visit.id, takenAt, sharedRemoteKey: null }));
  return { ...visit, photos: [...visit.photos, ...added] };
}

export function removePhoto(visit: Visit, photoId: string): Visit {
  return {
    ...visit,
    photos: visit.photos.filter(({ id }) => id !== photoId),
    meals: visit.meals.map(meal => (meal.photoId === photoId ? { ...meal, photoId: null } : meal)),
  };
}

/**
 * A meal's photo has the meal's time. One that is taken off a meal, or whose meal is deleted, stays
 * among the day's photos.
 */
export function saveMeal(visit: Visit, id: string, input: MealInput, now: number): Visit {
  const { time, photo, ...fields } = input;
  const meal = { ...fields, photoId: photo?.id ?? null, ...place(visit, 'meals', id, time, now) };
  const photos = addPhotos(visit, photo ? [photo] : [], meal.at).photos.map(each =>
    each.id === meal.photoId ? { ...each, takenAt: meal.at } : each,
  );
  return putRecord({ ...visit, photos }, 'meals', meal);
}
