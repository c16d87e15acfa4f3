import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import { GENRE_ICONS } from '../../components/icons';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import type { OwnEntry } from '../../domain/explore/likelyMatches';
import { isInUse } from '../../domain/explore/ownEdits';
import { timesRidden } from '../../domain/progress/totals';
import { useExplored } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useEntryMenu } from './useEntryMenu';

export default function OwnEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const own = useStore(useStores().catalog.own);
  const explored = useExplored();
  const openMenu = useEntryMenu();
  const { places, ledger } = explored;

  const sections: { title: string; data: OwnEntry[] }[] = [
    { title: t('search.parks'), data: own.parks },
    { title: t('search.attractions'), data: own.attractions },
  ];

  function describe(entry: OwnEntry): string {
    return 'parkId' in entry
      ? format.line(
          format.name(places.park(entry.parkId)),
          t('units.rides', { count: timesRidden(ledger, entry.parkId, entry.id) }),
        )
      : t('units.visits', { count: ledger.parks[entry.id]?.visits ?? 0 });
  }

  return (
    <Screen>
      <TopBar title={t('ownEntries.title')} />
      <SectionList
        sections={sections.filter(section => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <Section title={section.title} />}
        renderItem={({ item }) => (
          <ListRow
            icon={'genre' in item ? GENRE_ICONS[item.genre] : 'map-marker'}
            title={item.name}
            subtitle={describe(item)}
            detail={<Icon name="dots-horizontal" color="secondary" />}
            onPress={() => openMenu(item, !isInUse(explored, item))}
            style={styles.row}
          />
        )}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.gutter }]}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('ownEntries.none')}
            hint={t('ownEntries.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  row: { marginTop: space.sm },
});
