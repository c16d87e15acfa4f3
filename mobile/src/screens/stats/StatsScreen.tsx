import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AdSlot from '../../components/AdSlot';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Deferred from '../../components/Deferred';
import EmptyState from '../../components/EmptyState';
import { present } from '../../components/feedback/overlays';
import Figure from '../../components/Figure';
import IconButton from '../../components/IconButton';
import Section from '../../components/layout/Section';
import TabScreen from '../../components/layout/TabScreen';
import Spinner from '../../components/Spinner';
import { overviewOf } from '../../domain/stats/overview';
import { ALL_TIME, hasAnyIn, type Period } from '../../domain/stats/period';
import { overviewIn } from '../../domain/stats/stats';
import { useFormat } from '../../hooks/useFormat';
import { useIsPro } from '../../hooks/usePro';
import { UNKNOWN } from '../../locales/format';
import { space } from '../../theme/tokens';
import WrappedBanner from '../wrapped/WrappedBanner';
import CompletionCard from './CompletionCard';
import GenreCard from './GenreCard';
import PeriodSheet from './PeriodSheet';
import PrefectureCard from './PrefectureCard';
import LockedStats from './pro/LockedStats';
import ProStats from './pro/ProStats';
import RankingCard from './RankingCard';
import { usePeriodName } from './usePeriodName';
import { useSummary, useWholeLog } from './useWholeLog';

const FIGURES = ['days', 'rides', 'coasters'] as const;

export default function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const periodName = usePeriodName();
  const { fontScale } = useWindowDimensions();
  const isPro = useIsPro();
  const { ledger, credits, places } = useSummary();
  const log = useWholeLog();
  const [period, setPeriod] = useState<Period>(ALL_TIME);
  const overview = useMemo(
    () =>
      period === ALL_TIME ? overviewOf(ledger, credits, places) : log && overviewIn(log, period),
    [ledger, credits, places, log, period],
  );
  const hasVisits = hasAnyIn(period, ledger.entries);
  const ofAllTime = period === ALL_TIME ? undefined : t('stats.allTime');

  // The period's last visit was deleted or moved.
  if (!hasVisits && period !== ALL_TIME) {
    setPeriod(ALL_TIME);
  }

  async function handlePeriod(): Promise<void> {
    const chosen = await present<Period>(close => <PeriodSheet period={period} onClose={close} />);
    setPeriod(chosen ?? period);
  }

  const controls = (
    <View style={styles.row}>
      <Chip
        label={periodName(period)}
        aria-label={`${t('stats.period')}: ${periodName(period)}`}
        trailingIcon="chevron-down"
        onPress={handlePeriod}
      />
      <IconButton
        icon="share-variant"
        kind="soft"
        label={t('common.share')}
        onPress={() => navigation.navigate('Share', { period })}
      />
    </View>
  );

  return (
    <TabScreen title={t('tabs.Stats')} accessory={hasVisits && controls}>
      <View style={[styles.row, { columnGap: space.lg * fontScale }]}>
        {FIGURES.map(name => (
          <Figure
            key={name}
            label={t(`stats.${name}`)}
            value={overview ? format.number(overview[name]) : UNKNOWN}
          />
        ))}
      </View>
      {!hasVisits && (
        <EmptyState icon="chart-bar" title={t('stats.emptyTitle')} hint={t('stats.emptyHint')}>
          <Button
            compact
            label={t('checkIn.action')}
            onPress={() => navigation.navigate('ParkPicker')}
          />
        </EmptyState>
      )}
      <CompletionCard ledger={ledger} note={ofAllTime} />
      {!overview && <Spinner />}
      {hasVisits && overview && (
        <>
          <RankingCard name="parks" stats={overview} period={period} />
          <GenreCard genres={overview.genres} />
        </>
      )}
      <Deferred>
        {hasVisits && (
          <WrappedBanner
            period={period}
            onPress={() => navigation.navigate('Wrapped', { period })}
          />
        )}
        <PrefectureCard ledger={ledger} note={ofAllTime} />
        {hasVisits && (
          <Section title={t('stats.advanced')}>
            {!isPro && <LockedStats />}
            {isPro && (log ? <ProStats log={log} period={period} /> : <Spinner />)}
          </Section>
        )}
        <AdSlot />
      </Deferred>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
