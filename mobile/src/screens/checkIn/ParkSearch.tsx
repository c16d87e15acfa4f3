import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { present } from '../../components/feedback/overlays';
import SearchField from '../../components/forms/SearchField';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { memoByIdentity } from '../../domain/memo';
import type { Park, Places } from '../../domain/places/places';
import { parksByRecency } from '../../domain/progress/totals';
import { createMatcher } from '../../domain/search/matcher';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import AddParkSheet from './AddParkSheet';
import NearbyParks from './NearbyParks';
import ParkRow from './ParkRow';
import type { Nearby } from './useNearby';

interface ParkSearchProps {
  includesClosed?: boolean;
  nearby?: Nearby;
  /** The button that adds a missing park, and chooses it. */
  addLabel: string;
  onChoose: (park: Park, isJustAdded?: boolean) => unknown;
  /** Heads the list while nothing is typed. */
  children: ReactNode;
}

const isOpen = (park: Park): boolean => !park.closed;
const openMatcherOf = memoByIdentity(({ parks }: Places) => createMatcher(parks.filter(isOpen)));
const fullMatcherOf = memoByIdentity(({ parks }: Places) => createMatcher(parks));

/** Finds a park by name, offers the user's own parks until then, and adds one that is missing. */
export default function ParkSearch({
  includesClosed,
  nearby,
  addLabel,
  onChoose,
  children,
}: ParkSearchProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  const places = usePlaces();
  const { entries } = useLedger();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const nearbyParks = nearby?.parks;

  const parks = useMemo(() => {
    if (query) {
      const matcher = includesClosed ? fullMatcherOf(places) : openMatcherOf(places);
      return matcher.search(query).map(match => match.item);
    }
    return parksByRecency(entries)
      .filter(id => !nearbyParks?.some(near => near.park.id === id))
      .map(places.park)
      .filter(park => includesClosed || isOpen(park));
  }, [query, includesClosed, places, entries, nearbyParks]);

  async function handleAdd(): Promise<void> {
    const parkId = await present<string>(close => (
      <AddParkSheet name={query} actionLabel={addLabel} onClose={close} />
    ));
    if (parkId) {
      await onChoose(catalog.getState().places.park(parkId), true);
    }
  }

  return (
    <>
      <SearchField
        label={t('parkPicker.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <FlatList
        data={parks}
        keyExtractor={park => park.id}
        renderItem={({ item }) => <ParkRow park={item} onChoose={onChoose} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query ? null : (
            <>
              {children}
              {nearby && <NearbyParks nearby={nearby} onChoose={onChoose} />}
              {parks.length > 0 && <Section title={t('parkPicker.recent')} />}
            </>
          )
        }
        ListEmptyComponent={
          query ? (
            <Text color="secondary">
              {t(includesClosed ? 'pastVisit.noMatch' : 'parkPicker.noMatch')}
            </Text>
          ) : null
        }
        ListFooterComponent={
          <ListRow
            icon="plus"
            title={query ? t('parkPicker.addNamed', { name: query }) : t('parkPicker.add')}
            subtitle={t('parkPicker.addHint')}
            onPress={handleAdd}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginVertical: space.sm },
  list: { gap: 10, padding: space.gutter, paddingTop: space.xs },
});
