import { z } from 'zod';

const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  themeColor: z.string(),
  dailyPhotosEnabled: z.boolean(),
  sharePhotosOptIn: z.boolean(),
  /** The last answer that billing gave. */
  isPro: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  themeColor: 'blue',
  dailyPhotosEnabled: true,
  sharePhotosOptIn: false,
  isPro: false,
  proExpiresAt: null,
};

/** The user's choice, else the first of the phone's languages that the app has, else English. */
export function resolveLanguage(choice: Settings['language'], phoneLanguages: string[]): Language {
  if (choice !== 'system') {
    return choice;
  }
  const known: readonly string[] = LANGUAGES;
  return phoneLanguages.find((code): code is Language => known.includes(code)) ?? 'en';
}
