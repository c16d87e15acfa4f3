import type { ReactElement } from 'react';
import { reopenWith, type PreviewOptions } from '../options';
import Choice from './Choice';

export default function PhoneSettingsSection({ lang, text }: PreviewOptions): ReactElement {
  return (
    <>
      <Choice
        label="Phone language"
        choices={{ '': 'Browser’s', en: 'English', ja: 'Japanese' }}
        value={lang ?? ''}
        onChange={value => reopenWith('lang', value)}
      />
      <Choice
        label="Text size"
        choices={{ '': 'Standard', '1.35': 'Large', '2.0': 'Largest' }}
        value={text ?? ''}
        onChange={value => reopenWith('text', value)}
      />
    </>
  );
}
