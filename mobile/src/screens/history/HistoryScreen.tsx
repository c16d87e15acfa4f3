import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import { choose } from '../../components/feedback/choose';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import { entriesByYear, type VisitEntry } from '../../domain/progress/ledger';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import AddPastVisitRow from '../pastVisit/AddPastVisitRow';
import VisitStub from './VisitStub';

const monthOf = (entry?: VisitEntry): string | undefined => entry?.date.slice(0, 7);

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { entries } = useLedger();
  const list = useRef<FlashListRef<VisitEntry>>(null);

  async function handleJump(): Promise<void> {
    const years = Object.values(entriesByYear(entries)).reverse();
    const item = await choose(
      t('history.jump'),
      years.map(year => ({
        value: year[0],
        label: format.date(year[0].date, 'year'),
        hint: t('units.visits', { count: year.length }),
      })),
    );
    if (item) {
      list.current?.scrollToItem({ item });
    }
  }

  return (
    <Screen>
      <TopBar title={t('history.title')}>
        {entries.length > 0 && (
          <IconButton icon="calendar-search" label={t('history.jump')} onPress={handleJump} />
        )}
      </TopBar>
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={entry => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {monthOf(item) !== monthOf(entries[index - 1]) && (
              <Section title={format.date(item.date, 'monthAndYear')} />
            )}
            <VisitStub entry={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.item}>
            <AddPastVisitRow />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('home.noVisits')}
            hint={t('home.noVisitsHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10, paddingHorizontal: space.gutter, paddingBottom: 10 },
});
