import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import Surface from '../../components/Surface';
import Tabs from '../../components/Tabs';
import { lineUpOf } from '../../domain/explore/lineUp';
import { isLocated, type LocatedPark } from '../../domain/explore/mapBox';
import { useExplored, useMergedId } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { useHistory } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import EditEntryButton from '../ownEntries/EditEntryButton';
import EmptyPage from './EmptyPage';
import LineUpFooter from './LineUpFooter';
import ParkActions from './ParkActions';
import ParkHeader from './ParkHeader';
import ParkListItem from './ParkListItem';
import { attractionRows, PARK_PAGES, photoRows, visitRows, type ParkPage } from './parkRows';
import RideProgress from './RideProgress';

/** Scrolled this far, the large name is under the top bar, which then takes it over. */
const NAME_HIDDEN_AT = 64;

export default function ParkDetailScreen({
  route,
  navigation,
}: ScreenProps<'ParkDetail'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { device, mapView } = useStores();
  const explored = useExplored();
  const park = explored.places.park(useMergedId(route.params.parkId));
  const [page, setPage] = useState<ParkPage>('attractions');
  const [isFiltered, setFiltered] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const history = useHistory(page === 'photos');

  const { entries } = explored.ledger;
  const lineUp = useMemo(() => lineUpOf(explored, park), [explored, park]);
  const rows = useMemo(() => {
    switch (page) {
      case 'attractions':
        return attractionRows(isFiltered ? lineUp.unridden : lineUp.all, park);
      case 'visits':
        return visitRows(entries, park);
      case 'photos':
        return history && photoRows(history, park);
    }
  }, [page, isFiltered, lineUp, entries, history, park]);

  function handleShowOnMap(located: LocatedPark): void {
    mapView.showPark(located);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  const showsLineUp = page === 'attractions';
  const listsNone = showsLineUp && lineUp.all.length === 0;
  const empty = rows ? <EmptyPage page={page} isClosed={park.closed} /> : <Spinner />;
  return (
    <Screen>
      <TopBar title={isScrolled ? format.name(park) : undefined} titleLines={1}>
        <EditEntryButton entryId={park.id} />
        {device.MapCanvas && isLocated(park) && (
          <IconButton
            icon="map-outline"
            label={t('park.showOnMap')}
            onPress={() => handleShowOnMap(park)}
          />
        )}
      </TopBar>
      <Surface tone="light" style={styles.fill}>
        <FlashList
          data={rows ?? []}
          keyExtractor={row => row.key}
          getItemType={row => row.kind}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ParkListItem park={park} row={item} />
            </View>
          )}
          bounces={false}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > NAME_HIDDEN_AT)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <ParkHeader park={park} lineUp={lineUp}>
              <Tabs
                tabs={PARK_PAGES.map(value => ({ value, label: t(`park.pages.${value}`) }))}
                current={page}
                onChange={setPage}
              />
              {showsLineUp && (
                <RideProgress lineUp={lineUp} isFiltered={isFiltered} onFilter={setFiltered} />
              )}
            </ParkHeader>
          }
          ListEmptyComponent={listsNone ? null : empty}
          ListFooterComponent={
            showsLineUp ? <LineUpFooter parkId={park.id} isEmpty={listsNone} /> : null
          }
        />
        <ParkActions park={park} />
      </Surface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingBottom: space.gutter },
  item: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
