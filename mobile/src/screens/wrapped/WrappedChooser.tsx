import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import { yearsVisited } from '../../domain/stats/overview';
import type { Period } from '../../domain/stats/period';
import { useLedger } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import MonthGrid from '../stats/MonthGrid';
import YearStrip from '../stats/YearStrip';
import WrappedBanner from './WrappedBanner';

export default function WrappedChooser(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [year, setYear] = useState(yearsVisited(useLedger().entries).at(0));
  const handlePlay = (period: Period): void =>
    navigation.dispatch(StackActions.push('Wrapped', { period }));

  return (
    <Screen>
      <TopBar title={t('wrapped.title')} />
      {year ? (
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
          <YearStrip year={year} onChange={setYear} />
          <WrappedBanner large period={year} onPress={() => handlePlay(year)} />
          <Section title={t('wrapped.byMonth')}>
            <MonthGrid year={year} onChoose={handlePlay} />
          </Section>
        </ScrollView>
      ) : (
        <EmptyState icon="play-circle" title={t('stats.emptyTitle')} hint={t('stats.emptyHint')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
