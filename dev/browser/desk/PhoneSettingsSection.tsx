import type { ReactElement } from 'react';
import { reopenWith, type PreviewOptions } from '../options';
import Choice from './Choice';

export default function LanguageSection({ lang }: Pick<PreviewOptions, 'lang'>): ReactElement {
  return (
    <Choice
      label="Phone language"
      choices={{ '': 'Browser’s', en: 'English', ja: 'Japanese' }}
      value={lang ?? ''}
      onChange={value => reopenWith('lang', value)}
    />
  );
}
