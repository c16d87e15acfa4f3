import { z } from 'zod';
import { numberField, optionalNumberField, textField } from '../fields';
import { isFutureTime } from './times';
import { LIMITS, photoSchema, type Visit } from './visit';

/** `HH:mm` on the park's clock, or null to leave the time to the record's default. */
const time = z.iso.time({ precision: -1 }).nullable();
const note = textField(LIMITS.note, 'rules.noteTooLong');

export const rideInputSchema = z.object({
  attractionId: z.string().min(1),
  count: numberField(LIMITS.count, 'rules.count'),
  waitMin: optionalNumberField(LIMITS.waitMin, 'rules.waitMin'),
  seat: textField(LIMITS.seat, 'rules.seatTooLong'),
  note,
  time,
});
export type RideDraft = z.input<typeof rideInputSchema>;
export type RideInput = z.output<typeof rideInputSchema>;

const photoFileSchema = photoSchema.pick({ id: true, localUri: true, width: true, height: true });
/** A picture that is in app storage, whether or not a visit holds it yet. */
export type PhotoFile = z.infer<typeof photoFileSchema>;

export const mealDraftSchema = z.object({
  item: z.string(),
  priceYen: z.string(),
  photo: photoFileSchema.nullable(),
  time,
});
export const mealInputSchema = mealDraftSchema.extend({
  item: textField(LIMITS.mealItem, 'rules.mealItemTooLong').min(1, 'rules.mealItemMissing'),
  priceYen: optionalNumberField(LIMITS.priceYen, 'rules.priceYen'),
});
export type MealDraft = z.input<typeof mealInputSchema>;
export type MealInput = z.output<typeof mealInputSchema>;

export const noteInputSchema = z.object({ text: note.min(1, 'rules.noteMissing'), time });
export type NoteInput = z.output<typeof noteInputSchema>;

export const dayNoteInputSchema = z.object({ note });

const companionSchema = textField(LIMITS.companion, 'rules.companionTooLong');

/** A name that was typed but not yet made a chip counts too. */
export const companionsInputSchema = z
  .object({ companions: z.array(z.string()), typed: companionSchema })
  .transform(({ companions, typed }) => ({
    companions: [...new Set([...companions, typed])].filter(Boolean),
  }));

/** Adds the rule that a record's time is not in the future, which depends on its visit. */
export function within<Schema extends z.ZodType<{ time: string | null }>>(
  visit: Visit,
  clock: () => number,
  schema: Schema,
): Schema {
  return schema.refine(input => !isFutureTime(visit, input.time, clock()), {
    path: ['time'],
    error: 'rules.future',
  });
}
