import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import type { Bounds } from '../../device/map';
import type { LocatedPark } from '../../domain/explore/mapBox';
import { parkMapOf } from '../../domain/explore/parkMap';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

interface Listing {
  title: string;
  parks: readonly LocatedPark[];
  empty: ReactElement;
}

/** The parks that match what is typed, or else those in view, or with no view all of them. */
export function useListing(typed: string, view: Bounds | null): Listing {
  const { t } = useTranslation();
  const format = useFormat();
  const showsClosed = useStore(useStores().mapView, state => state.showsClosed);
  const map = parkMapOf(usePlaces(), showsClosed);
  // The field never waits for the list.
  const query = useDeferredValue(typed.trim());
  const parks = useMemo(() => {
    if (query) {
      return map.search(query);
    }
    return view ? map.parksIn(view) : map.parks;
  }, [map, query, view]);

  const count = parks.length;
  if (query || !view) {
    const hint = t(showsClosed ? 'map.noMatchHint' : 'map.noOpenMatchHint');
    const empty = <EmptyState icon="magnify" title={t('search.noMatch')} hint={hint} />;
    return { parks, title: t('search.parkCount', { count }), empty };
  }
  return {
    parks,
    title: count === 1 ? format.name(parks[0]) : t('map.inView', { count }),
    empty: (
      <EmptyState
        icon="map-search-outline"
        title={t('map.noneInView')}
        hint={t('map.noneInViewHint')}
      />
    ),
  };
}
