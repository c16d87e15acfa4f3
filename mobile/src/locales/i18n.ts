// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { memoize } from 'es-toolkit';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  // Nothing here is ever read as markup.
  interpolation: { escapeValue: false },
});

export const numberFormatFor = memoize(
  (language?: string) => new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
);

// The built-in one makes and keeps a formatter for every set of values, which is slow on Hermes.
i18n.services.formatter?.add('number', (value, language) =>
  numberFormatFor(language).format(value),
);

/** For a key that a rule or a schema chose, which the compiler can't check. A test does. */
export function translateKey(key: string, values: Record<string, string | number> = {}): string {
  return i18n.t(key as ParseKeys, values);
}
