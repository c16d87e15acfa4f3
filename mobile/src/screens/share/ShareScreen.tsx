import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import { materialOf } from '../../domain/share/material';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/params';
import { useWholeLog } from '../stats/useWholeLog';
import CardStudio from './CardStudio';

export default function ShareScreen({ route: { params } }: ScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const log = useWholeLog();
  const { earnedBadges } = useStore(useStores().badges);
  const today = useToday();
  const material = useMemo(
    () => log && materialOf(log, earnedBadges, params, today),
    [log, earnedBadges, params, today],
  );
  if (material) {
    return <CardStudio material={material} page={'page' in params ? params.page : undefined} />;
  }
  return (
    <Screen>
      <TopBar title={t('common.share')} />
      {log ? (
        <EmptyState
          icon="share-variant"
          title={t('shareCard.nothing')}
          hint={t('stats.emptyTitle')}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
