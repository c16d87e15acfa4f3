import type { ReactElement } from 'react';
import { reopenWith, type PreviewOptions } from '../options';
import Choice from './Choice';

export default function PlanSection({ plan }: Pick<PreviewOptions, 'plan'>): ReactElement {
  return (
    <Choice
      label="Plan"
      choices={{ free: 'Free', pro: 'Pro' }}
      value={plan ?? 'free'}
      onChange={value => reopenWith('plan', value)}
    />
  );
}
