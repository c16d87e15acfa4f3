import { z } from 'zod';
import { LIMITS } from './limits';

/** Case, stray spaces and the full-width letters of a Japanese keyboard don't matter. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { abort: true })
  .check(z.email());

export const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^[0-9]{${LIMITS.codeDigits}}$`), `Expected ${LIMITS.codeDigits} digits`);

/**
 * A random value that an account's photos have in common. It lets a phone hide its user's own
 * photos and those of someone they blocked, and says nothing about who that is.
 */
export const tagSchema = z.string().min(1);

/** Asks for a code by mail, in the language of `Accept-Language`. It replaces any earlier one. */
export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The same for known and unknown addresses. */
export const codeSentSchema = z.object({ expiresInSeconds: z.int().positive() });
export type CodeSent = z.infer<typeof codeSentSchema>;

/** With no code, asks for one. An address's first right code creates its account. */
export const loginRequestSchema = codeRequestSchema.extend({ code: codeSchema.optional() });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({ accessToken: z.string().min(1), tag: tagSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What is left names the token's session and opens nothing, so a signed-out phone can keep it. */
export function withoutSignature(token: string): string {
  return token.slice(0, token.lastIndexOf('.') + 1);
}

/** Stands in for the bearer token, and gets a 204 whether or not that still worked. */
export const logoutRequestSchema = z.object({ unsignedToken: z.string().optional() }).default({});
