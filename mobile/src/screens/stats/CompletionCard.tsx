import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { present } from '../../components/feedback/overlays';
import ProgressBar from '../../components/ProgressBar';
import { JAPAN } from '../../domain/places/places';
import { completionOf, WORLD, type Scope } from '../../domain/progress/completion';
import type { Ledger } from '../../domain/progress/ledger';
import CardLink from './CardLink';
import ScopeSheet from './ScopeSheet';
import StatCard from './StatCard';
import { useCompletion } from './useCompletion';

interface CompletionCardProps {
  ledger: Ledger;
  note?: string;
}

export default function CompletionCard({ ledger, note }: CompletionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parks, nameOf, fractionOf } = useCompletion();
  const [scope, setScope] = useState<Scope>(JAPAN.country);
  const completion = completionOf(parks, ledger.parks, scope);
  const title =
    scope === WORLD ? t('completion.titleWorld') : t('completion.title', { place: nameOf(scope) });
  const count = completion.remaining.length;

  async function handleScope(): Promise<void> {
    const chosen = await present<Scope>(close => <ScopeSheet scope={scope} onClose={close} />);
    setScope(chosen ?? scope);
  }

  return (
    <StatCard title={title} figure={fractionOf(completion)} note={note}>
      <ProgressBar
        fraction={completion.visited / (completion.total || 1)}
        label={t('completion.rate')}
      />
      <CardLink
        label={t('completion.scope')}
        figure={nameOf(scope)}
        icon="chevron-down"
        onPress={handleScope}
      />
      <CardLink
        label={t('completion.remaining')}
        figure={t('stats.parkCount', { count })}
        onPress={() => navigation.navigate('RemainingParks', { scope })}
      />
    </StatCard>
  );
}
