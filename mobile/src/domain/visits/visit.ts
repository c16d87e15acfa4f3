import { z } from 'zod';
import type { Range } from '../fields';
import { fitsIn } from '../text';
import { isTimeZone, localDateOf } from '../time';

export const WEATHERS = ['sunny', 'cloudy', 'rain', 'snow', 'windy'] as const;
export type Weather = (typeof WEATHERS)[number];

/** A ride's seat is one of these, the user's own words, or empty. */
export const SEATS = ['front', 'middle', 'back'] as const;
export type Seat = (typeof SEATS)[number];

export function isSeat(seat: string): seat is Seat {
  return (SEATS as readonly string[]).includes(seat);
}

export const LIMITS = {
  count: { min: 1, max: 50 },
  waitMin: { min: 0, max: 600 },
  priceYen: { min: 0, max: 9_999_999 },
  seat: 40,
  mealItem: 60,
  companion: 40,
  note: 2000,
  firstDate: '1950-01-01',
} as const;

const instant = z.iso.datetime({ precision: 3, abort: true });
const text = (limit: number): z.ZodString => z.string().refine(value => fitsIn(value, limit));
const whole = ({ min, max }: Range): z.ZodInt => z.int().min(min).max(max);
const ids = { id: z.uuid(), visitId: z.uuid() };

const rideSchema = z.object({
  ...ids,
  attractionId: z.string().min(1),
  count: whole(LIMITS.count),
  seat: text(LIMITS.seat),
  waitMin: whole(LIMITS.waitMin).nullable(),
  at: instant,
  note: text(LIMITS.note),
});
export type RideLog = z.infer<typeof rideSchema>;

const mealSchema = z.object({
  ...ids,
  item: text(LIMITS.mealItem).min(1),
  priceYen: whole(LIMITS.priceYen).nullable(),
  photoId: z.uuid().nullable(),
  at: instant,
});
export type MealLog = z.infer<typeof mealSchema>;

export const photoSchema = z.object({
  ...ids,
  /** Relative to the documents folder. */
  localUri: z.string().regex(/^photos\/[0-9a-f-]+\.jpg$/),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instant,
  sharedRemoteKey: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

const noteSchema = z.object({ ...ids, text: text(LIMITS.note).min(1), at: instant });
export type NoteEntry = z.infer<typeof noteSchema>;

const fieldsSchema = z.object({
  id: z.uuid(),
  parkId: z.string().min(1),
  /** The park's zone when the visit was made. All of its times are shown in it. */
  timeZone: z.string().refine(isTimeZone),
  /** The local date of `entryAt`, which all of its records belong to. */
  date: z.iso.date(),
  entryAt: instant,
  /** Null while active, and on a closed visit whose exit was not recorded. */
  exitAt: instant.nullable(),
  weather: z.enum(WEATHERS).nullable(),
  companions: z.array(text(LIMITS.companion).min(1)),
  note: text(LIMITS.note),
  isBackfilled: z.boolean(),
  status: z.enum(['active', 'closed']),
  /** The queue that the user is standing in. */
  queue: z.object({ attractionId: z.string().min(1), startedAt: instant }).nullable(),
  createdAt: instant,
  updatedAt: instant,
  rides: z.array(rideSchema),
  meals: z.array(mealSchema),
  photos: z.array(photoSchema),
  notes: z.array(noteSchema),
});

/**
 * A visit with all that it holds: the unit that is stored, and checked on every way in. It is
 * compiled because that check is most of the work of a restore or an import.
 */
export const visitSchema = z.compile(
  fieldsSchema.refine(
    visit =>
      visit.date === localDateOf(visit.entryAt, visit.timeZone) &&
      (visit.exitAt === null || (visit.status === 'closed' && visit.exitAt > visit.entryAt)),
    'The times of the visit disagree',
  ),
);
export type Visit = z.infer<typeof visitSchema>;

/** One visit's part in a write. `before` is null for a new visit, `after` for a deleted one. */
export interface VisitChange {
  before: Visit | null;
  after: Visit | null;
}

export function idOf({ before, after }: VisitChange): string {
  return (after ?? before)?.id ?? '';
}
