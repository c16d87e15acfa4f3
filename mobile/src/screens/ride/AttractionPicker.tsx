import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { present } from '../../components/feedback/overlays';
import FormScroll from '../../components/forms/FormScroll';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { memoByIdentity } from '../../domain/memo';
import { inPickerOrder } from '../../domain/places/pickerOrder';
import type { Attraction } from '../../domain/places/places';
import { createMatcher } from '../../domain/search/matcher';
import { countsByAttraction } from '../../domain/visits/timeline';
import type { Visit } from '../../domain/visits/visit';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import CommonAttractions from '../park/CommonAttractions';
import AddAttractionSheet from './AddAttractionSheet';
import AttractionChoice, { type AttractionShortcuts } from './AttractionChoice';

interface AttractionPickerProps extends AttractionShortcuts {
  visit: Visit;
  chosenId: string;
  onChoose: (attractionId: string) => void;
  /** The chosen attraction's fields. They head the list, where the keyboard can't cover them. */
  children: ReactNode;
}

const matcherOf = memoByIdentity((attractions: Attraction[]) => createMatcher(attractions));
const renderScroll = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FormScroll {...props} />
);

export default function AttractionPicker({
  visit,
  chosenId,
  onChoose,
  children,
  ...shortcuts
}: AttractionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { log } = useStores();
  const { parkId } = visit;
  const inVisit = countsByAttraction(visit);
  const attractions = usePlaces().attractionsOf(parkId);
  // As they were on opening, so that the list holds still while the form slides away.
  const [counts] = useState(log.getState().ledger.parks[parkId]?.attractions ?? {});
  const [typed, setTyped] = useState('');
  const list = useRef<FlatList>(null);
  const query = typed.trim();

  const ordered = useMemo(() => inPickerOrder(attractions, counts), [attractions, counts]);
  const matches = query
    ? matcherOf(ordered)
        .search(query)
        .map(match => match.item)
        .sort((a, b) => Number(a.closed) - Number(b.closed))
    : ordered;

  const handleChoose = useCallback(
    (attractionId: string): void => {
      Keyboard.dismiss();
      onChoose(attractionId);
      setTyped('');
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [onChoose],
  );

  async function handleAdd(): Promise<void> {
    const id = await present<string>(close => (
      <AddAttractionSheet parkId={parkId} name={query} onClose={close} />
    ));
    if (id) {
      handleChoose(id);
    }
  }

  return (
    <>
      <SearchField
        label={t('rideForm.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <FlatList
        ref={list}
        data={query ? matches : matches.filter(({ id }) => id !== chosenId)}
        renderItem={({ item }) => (
          <AttractionChoice
            attraction={item}
            count={counts[item.id] ?? 0}
            countInVisit={inVisit.get(item.id)}
            onChoose={handleChoose}
            {...shortcuts}
          />
        )}
        windowSize={5}
        renderScrollComponent={renderScroll}
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={children && !query ? <>{children}</> : null}
        ListEmptyComponent={
          matches.length === 0 ? (
            <Text color="secondary">{t(query ? 'rideForm.noMatch' : 'rideForm.noneListed')}</Text>
          ) : null
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {!query && <CommonAttractions parkId={parkId} onAdd={handleChoose} />}
            <ListRow
              icon="plus"
              title={query ? t('parkPicker.addNamed', { name: query }) : t('rideForm.add')}
              subtitle={t('parkPicker.addHint')}
              onPress={handleAdd}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginVertical: space.sm },
  footer: { gap: space.md },
  // Leaves room to scroll the last row out from under a toast.
  list: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: 80 },
});
