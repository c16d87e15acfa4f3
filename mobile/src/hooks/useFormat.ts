import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/settings';
import { formatFor, type Format } from '../locales/format';

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language as Language);
}
