// Hermes has no plural rules of its own.
import 'intl-pluralrules';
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

/** For a key that a rule or a schema chose, which the compiler can't check. A test does. */
export function translateKey(key: string, values: Record<string, string | number> = {}): string {
  return i18n.t(key as ParseKeys, values);
}
