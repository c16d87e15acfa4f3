import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { present } from '../../components/feedback/overlays';
import SearchField from '../../components/forms/SearchField';
import Section from '../../components/layout/Section';
import SheetScreen from '../../components/layout/SheetScreen';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { memoByIdentity } from '../../domain/memo';
import type { Park, Places } from '../../domain/places/places';
import { parksByRecency } from '../../domain/progress/totals';
import { createMatcher } from '../../domain/search/matcher';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import AddParkSheet from './AddParkSheet';
import NearbyParks from './NearbyParks';
import ParkRow from './ParkRow';
import { useCheckIn } from './useCheckIn';
import { useNearby } from './useNearby';

const isOpen = (park: Park): boolean => !park.closed;
const matcherOf = memoByIdentity((places: Places) => createMatcher(places.parks.filter(isOpen)));

export default function ParkPickerScreen({ navigation }: ScreenProps<'ParkPicker'>): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  const places = usePlaces();
  const { entries } = useLedger();
  const nearby = useNearby();
  const checkIn = useCheckIn();
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  const parks = useMemo(() => {
    if (query) {
      return matcherOf(places)
        .search(query)
        .map(match => match.item);
    }
    const isListed = (park: Park): boolean => nearby.parks.some(near => near.park.id === park.id);
    return parksByRecency(entries)
      .map(places.park)
      .filter(park => isOpen(park) && !isListed(park));
  }, [query, places, entries, nearby.parks]);

  async function handleChoose(park: Park): Promise<void> {
    const visitId = await checkIn(park);
    if (visitId) {
      navigation.replace('VisitDetail', { visitId });
    }
  }

  async function handleAdd(): Promise<void> {
    const parkId = await present<string>(close => <AddParkSheet name={query} onClose={close} />);
    if (parkId) {
      await handleChoose(catalog.getState().places.park(parkId));
    }
  }

  return (
    <SheetScreen title={t('parkPicker.title')} scrolls={false}>
      <SearchField
        label={t('parkPicker.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <FlatList
        data={parks}
        keyExtractor={park => park.id}
        renderItem={({ item }) => <ParkRow park={item} onChoose={handleChoose} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query ? null : (
            <>
              <NearbyParks nearby={nearby} onChoose={handleChoose} />
              {parks.length > 0 && <Section title={t('parkPicker.recent')} />}
            </>
          )
        }
        ListEmptyComponent={query ? <Text color="secondary">{t('parkPicker.noMatch')}</Text> : null}
        ListFooterComponent={
          <ListRow
            icon="plus"
            title={query ? t('parkPicker.addNamed', { name: query }) : t('parkPicker.add')}
            subtitle={t('parkPicker.addHint')}
            onPress={handleAdd}
          />
        }
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginVertical: space.sm },
  list: { gap: 10, padding: space.gutter, paddingTop: space.xs },
});
