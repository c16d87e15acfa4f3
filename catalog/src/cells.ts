import { z } from 'zod';

const YES = ['true', 'yes', 'y', '1', 'はい'];
const NO = ['false', 'no', 'n', '0', 'いいえ'];

/** Saving as Shift_JIS turns each letter that it lacks into a question mark: Gl?ck. */
const LOST_CHARACTERS = /\ufffd|\?\?|[a-z]\?[a-z]/i;

const intact = z
  .string()
  .refine(
    value => !LOST_CHARACTERS.test(value),
    'has lost characters; save the file as "CSV UTF-8"',
  );

export const text = intact.min(1, { error: 'is empty', abort: true });

export const hiragana = text.regex(/^[ぁ-ゖー]+$/, 'must be in hiragana, with no spaces');

export const flag = z.stringbool({ truthy: YES, falsy: NO, error: 'must be true or false' });

/** An empty cell is null. */
export function optional<T>(cell: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform(value => value || null)
    .pipe(cell.nullable());
}

/** Values divided by `|`. */
export const list = z.string().transform(value =>
  value
    .split(/[|｜]/)
    .map(part => part.trim())
    .filter(part => part !== ''),
);

export const names = intact.pipe(list);

/**
 * No figure has three decimals, so `1,244` is a whole number and `45,7` a fraction. `1.244` is
 * refused: its writer may have meant either.
 */
const number = z.string().transform((value, context) => {
  const digits = value.normalize('NFKC').replace(/^(\d{1,3})[, ](?=\d{3}(\.\d+)?$)/, '$1');
  if (!/^\d+([.,]\d{1,2})?$/.test(digits)) {
    context.addIssue(
      'must be a number such as 1244 or 45.7, with no unit and two decimals at most',
    );
    return z.NEVER;
  }
  return Number(digits.replace(',', '.'));
});

/** `max` is past the world record, and catches a slipped decimal point or a wrong column. */
export function figure(max: number): z.ZodType<number, string> {
  return number.refine(
    value => value > 0 && value <= max,
    `must be above 0 and at most ${max}; leave an unknown figure empty`,
  );
}

export const year = number.refine(
  value => Number.isInteger(value) && value >= 1800 && value <= 2100,
  'must be a year such as 1996',
);
