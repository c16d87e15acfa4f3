import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';
import { RECENT_VISITS } from '../../store/log/logStore';
import VisitStub from '../history/VisitStub';
import ParkSkyline from './ParkSkyline';

function RecentVisits(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { log } = useStores();
  const entries = useStore(log, state => state.ledger.entries);
  const activeId = useStore(log, state => state.active?.id);
  const recent = entries
    .slice(0, RECENT_VISITS + 1)
    .filter(({ id }) => id !== activeId)
    .slice(0, RECENT_VISITS);
  const thisYear = String(new Date().getFullYear());

  if (entries.length === 0) {
    return (
      <EmptyState icon={<ParkSkyline />} title={t('home.noVisits')} hint={t('home.noVisitsHint')} />
    );
  }
  return recent.length === 0 ? null : (
    <Section title={t('home.recentVisits')}>
      {recent.map(entry => (
        <VisitStub key={entry.id} entry={entry} showsYear={!entry.date.startsWith(thisYear)} />
      ))}
      <ListRow
        icon="history"
        title={t('home.allVisits')}
        subtitle={t('units.visits', { count: entries.length })}
        onPress={() => navigation.navigate('History')}
      />
    </Section>
  );
}

export default memo(RecentVisits);
