import { codeSchema, emailSchema, sessionSchema } from '@hanken/contract';
import { z } from 'zod';

/** Both mail a code, and an address's first right code makes its account either way. */
export type SignInIntent = 'register' | 'login';

export const accountSchema = sessionSchema.extend({ email: z.string() });
export type Account = z.infer<typeof accountSchema>;

/** The server's own rule, with the key of the text to show beside the field. */
function field(rule: z.ZodType<string, string>, message: string): z.ZodType<string, string> {
  return z
    .string()
    .refine(text => rule.safeParse(text).success, message)
    .pipe(rule);
}

export const emailField = field(emailSchema, 'signIn.badEmail');
export const codeField = field(codeSchema, 'signIn.badCode');

/** For showing only: a long address then wraps between its parts, and not inside one. */
export function wrappable(email: string): string {
  return email.replace(/[@._+]/g, '\u200B$&');
}
