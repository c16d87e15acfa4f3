import { z } from 'zod';
import { fitsIn, parseWholeNumber } from './text';

// Rules for what people type. Each message is the key of the text to show beside the field.

export interface Range {
  min: number;
  max: number;
}

export function textField(limit: number, tooLong: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => fitsIn(text, limit), tooLong);
}

/** A whole number in the range, or null when the field is blank. */
export function optionalNumberField(
  { min, max }: Range,
  message: string,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseWholeNumber(text);
    if (value === null || value < min || value > max) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

export function numberField(range: Range, message: string): z.ZodType<number, string> {
  return optionalNumberField(range, message).pipe(z.number(message));
}
