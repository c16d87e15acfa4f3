import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useTabBarLayout } from '../../components/layout/useTabBarLayout';
import Text from '../../components/Text';
import {
  browsePlaces,
  findPlaces,
  hasFilters,
  NO_FILTERS,
  type Filters,
  type Hit,
} from '../../domain/explore/filters';
import type { Attraction, Park } from '../../domain/places/places';
import type { Scope } from '../../domain/progress/completion';
import { useExplored } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import AttractionRow from '../attraction/AttractionRow';
import ParkLink from '../park/ParkLink';
import AreaShortcut from './AreaShortcut';

interface SearchResultsProps {
  query: string;
  filters: Filters;
  onFilter: (filters: Filters) => void;
  /** What was typed is the name of this area, and gives way to its filter. */
  onArea: (scope: Scope) => void;
}

const PAGE = 50;

const entryOf = (hit: Hit): Park | Attraction => (hit.kind === 'park' ? hit.park : hit.attraction);
const keyOf = (hit: Hit): string => entryOf(hit).id;

function renderHit({ item }: { item: Hit }): ReactElement {
  return (
    <View style={styles.item}>
      {item.kind === 'park' ? (
        <ParkLink park={item.park} />
      ) : (
        <AttractionRow attraction={item.attraction} park={item.park} showsPark />
      )}
    </View>
  );
}

function SearchResults({ query, filters, onFilter, onArea }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clearance } = useTabBarLayout();
  const explored = useExplored();
  const list = useRef<FlashListRef<Hit>>(null);
  const [paged, setPaged] = useState({ query, limit: PAGE });
  const limit = paged.query === query ? paged.limit : PAGE;
  const hits = useMemo(
    () => (query ? findPlaces(explored, query, filters, limit) : browsePlaces(explored, filters)),
    [explored, query, filters, limit],
  );
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, filters]);

  const clear = { label: t('search.clearFilters'), onPress: () => onFilter(NO_FILTERS) };
  // Told apart, so that the first figure agrees with what a completion says is left.
  const closed = hits.filter(hit => entryOf(hit).closed).length;
  const open = hits.length - closed;
  return (
    <FlashList
      ref={list}
      data={hits}
      keyExtractor={keyOf}
      getItemType={hit => hit.kind}
      renderItem={renderHit}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => hits.length === limit && setPaged({ query, limit: 2 * limit })}
      contentContainerStyle={{ paddingBottom: clearance }}
      ListHeaderComponent={
        !query && hits.length > 0 ? (
          <View style={styles.count}>
            <Text role="heading" aria-live="polite" variant="section" color="secondary">
              {format.line(
                open > 0 && t('search.openCount', { count: open }),
                closed > 0 && t('search.closedCount', { count: closed }),
              )}
            </Text>
            <Button kind="plain" compact {...clear} />
          </View>
        ) : (
          <AreaShortcut query={query} onChoose={onArea} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('search.noMatch')}
          hint={t(hasFilters(filters) ? 'search.noMatchFiltered' : 'search.noMatchHint')}>
          {hasFilters(filters) && <Button compact {...clear} />}
        </EmptyState>
      }
    />
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
});
