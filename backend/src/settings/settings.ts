import path from 'node:path';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export type Environment = Record<string, string | undefined>;

/** What the maintainers' commands need. */
export const storageSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  MEDIA_DIR: z
    .string()
    .default('.data/media')
    .transform(folder => path.resolve(PROJECT_ROOT, folder)),
});

export const settingsSchema = storageSettingsSchema.extend({
  BACKEND_HOST: z.string().default('0.0.0.0'),
  BACKEND_PORT: z.coerce.number().int().min(0).max(65535).default(3001),
  JWT_SECRET: z.string().min(32, 'must be 32 characters or more; try `openssl rand -hex 32`'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://')
    .refine(url => !/\/\/.*[/?#].*@/.test(url), 'must have its user and password percent-encoded'),
  MAIL_FROM: z.string().includes('@', 'must hold an address'),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  CLIENT_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reports every fault at once, and never a value. A blank setting counts as unset. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = schema.safeParse(
    omitBy(environment, value => !value),
    { error: issue => (issue.input === undefined ? 'is not set' : undefined) },
  );
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Fix these settings, in .env or the environment:', ...faults].join('\n'));
}
