import type { ReactElement } from 'react';
import { eraseInstallation } from '../device/installation';
import { reopenWith, type PreviewOptions } from '../options';
import Choice from './Choice';

const DESCRIPTIONS = {
  '': 'Only what you log here.',
  newcomer: '10 visits this past year.',
  fan: '60 visits over three years.',
  lifetime: '2,000 visits over twenty years.',
};

export default function LogSection({ log }: Pick<PreviewOptions, 'log'>): ReactElement {
  async function handleReset(): Promise<void> {
    // eslint-disable-next-line no-alert -- the panel is a web page, not part of the app
    if (confirm('Erase everything that you changed in this log?')) {
      await eraseInstallation(log);
      location.reload();
    }
  }

  return (
    <Choice
      label="Sample log"
      choices={{ '': 'None', newcomer: 'Newcomer', fan: 'Fan', lifetime: 'Lifetime' }}
      value={log ?? ''}
      onChange={value => reopenWith('log', value)}>
      <p className="caption">
        {DESCRIPTIONS[log ?? '']}
        <button onClick={handleReset}>Reset</button>
      </p>
    </Choice>
  );
}
