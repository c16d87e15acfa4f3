import { createStore } from 'zustand/vanilla';
import { boxAround, JAPAN_BOX, type Box, type LocatedPark } from '../../domain/explore/mapBox';
import type { ReadonlyStore } from '../recordStore';

/** In degrees of longitude: about a kilometre and a half, so that neighbouring gates come apart. */
const PARK_SPAN = 0.016;

export interface MapView {
  /** Where the camera was last sent. The user may have moved it since. */
  focus: Box;
  showsClosed: boolean;
}

/** Never stored: every launch starts over Japan, with closed parks off. */
export interface MapViewStore extends ReadonlyStore<MapView> {
  focusOn(box: Box): void;
  showPark(park: LocatedPark): void;
  setShowsClosed(showsClosed: boolean): void;
}

export function createMapViewStore(): MapViewStore {
  const { setState, ...store } = createStore<MapView>(() => ({
    focus: JAPAN_BOX,
    showsClosed: false,
  }));
  return {
    ...store,
    focusOn: focus => setState({ focus }),
    setShowsClosed: showsClosed => setState({ showsClosed }),
    showPark: park =>
      setState(({ showsClosed }) => ({
        focus: boxAround(park, PARK_SPAN),
        showsClosed: showsClosed || park.closed,
      })),
  };
}
