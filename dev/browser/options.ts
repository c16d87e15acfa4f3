import { z } from 'zod';
import { SAMPLE_NAMES } from '../samples/names';

const optionsSchema = z.object({
  log: z.enum(SAMPLE_NAMES).optional().catch(undefined),
  plan: z.enum(['free', 'pro']).optional().catch(undefined),
  lang: z.enum(['ja', 'en']).optional().catch(undefined),
  /** The phone's text size, as a multiple of the standard one. */
  text: z
    .string()
    .regex(/^[1-3](\.\d+)?$/)
    .optional()
    .catch(undefined),
});

/** The state that the address asks for, as in `?log=fan&plan=pro&lang=ja`. */
export type PreviewOptions = z.infer<typeof optionsSchema>;

export function readOptions(search: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}

/** Restarts the preview with one option changed. An empty value removes it. */
export function reopenWith(option: keyof PreviewOptions, value: string): void {
  const url = new URL(location.href);
  if (value) {
    url.searchParams.set(option, value);
  } else {
    url.searchParams.delete(option);
  }
  location.assign(url);
}
