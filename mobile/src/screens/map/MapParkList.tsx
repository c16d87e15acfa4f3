import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { LocatedPark } from '../../domain/explore/mapBox';
import MapParkRow from './MapParkRow';

interface MapParkListProps {
  parks: readonly LocatedPark[];
  /** How much of the list's bottom is out of sight. */
  covered: number;
  empty: ReactElement;
}

const renderPark = ({ item }: { item: LocatedPark }): ReactElement => <MapParkRow park={item} />;

export default function MapParkList({ parks, covered, empty }: MapParkListProps): ReactElement {
  const list = useRef<FlashListRef<LocatedPark>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [parks]);
  return (
    <FlashList
      ref={list}
      data={parks}
      keyExtractor={park => park.id}
      renderItem={renderPark}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: covered }}
      ListEmptyComponent={empty}
    />
  );
}
