import type { Catalog } from '@hanken/contract';
import { noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import bundled from '../../assets/catalog.json';
import type { Locale } from '../device/system';
import { mergedId } from '../domain/places/merges';
import {
  isOwn,
  NO_OWN_ENTRIES,
  ownEntriesSchema,
  ownId,
  type OwnAttractionInput,
  type OwnEntries,
} from '../domain/places/ownEntries';
import { JAPAN, placesOf, type Park, type Places } from '../domain/places/places';
import { isTimeZone } from '../domain/time';
import {
  createRecordStore,
  type Persistence,
  type ReadonlyStore,
  type RecordStore,
} from './recordStore';

export interface CatalogState {
  catalog: Catalog;
  places: Places;
}

export interface CatalogStore extends ReadonlyStore<CatalogState> {
  own: RecordStore<OwnEntries>;
  /** Switches to a catalog whose version is above the current one's, and ignores any other. */
  adopt(catalog: Catalog): void;
  /** Each gives the new entry's id, or the id of the user's entry that already has that name. */
  addPark(name: string): Promise<string>;
  addAttraction(parkId: string, input: OwnAttractionInput): Promise<string>;
  /**
   * The park that the user is standing in. One of their own may have been added from home, so it
   * takes the phone's zone, for later visits too.
   */
  arriveAt(parkId: string): Park;
}

export function createCatalogStore(persistence: Persistence, locale: Locale): CatalogStore {
  const own = createRecordStore(persistence, 'ownEntries', ownEntriesSchema, NO_OWN_ENTRIES);
  const stateOf = (catalog: Catalog): CatalogState => ({
    catalog,
    places: placesOf(catalog, own.getState()),
  });
  const { setState, ...store } = createStore(() => stateOf(bundled));
  own.subscribe(() => setState(({ catalog }) => stateOf(catalog)));

  /** Android can give an offset, such as `GMT+09:00`, or a zone that is newer than the app. */
  function phoneZone(otherwise: string): string {
    return isTimeZone(locale.timeZone()) ? locale.timeZone() : otherwise;
  }

  return {
    ...store,
    own,

    adopt(catalog) {
      if (catalog.version > store.getState().catalog.version) {
        setState(stateOf(catalog));
      }
    },

    async addPark(name) {
      let id = ownId(uuid());
      await own.update(entries => {
        const twin = entries.parks.find(park => park.name === name);
        id = twin?.id ?? id;
        const park = { id, name, timeZone: phoneZone(JAPAN.timeZone) };
        return twin ? entries : { ...entries, parks: [...entries.parks, park] };
      });
      return id;
    },

    async addAttraction(shownParkId, input) {
      let id = ownId(uuid());
      await own.update(entries => {
        const { attractions, merges } = entries;
        const parkId = mergedId(shownParkId, merges);
        const twin = attractions.find(
          other => other.parkId === parkId && other.name === input.name,
        );
        id = twin?.id ?? id;
        return twin
          ? entries
          : { ...entries, attractions: [...attractions, { ...input, id, parkId }] };
      });
      return id;
    },

    arriveAt(parkId) {
      const park = store.getState().places.park(parkId);
      const timeZone = isOwn(park.id) ? phoneZone(park.timeZone) : park.timeZone;
      if (timeZone !== park.timeZone) {
        // The visit has its own copy, and the next arrival tries again.
        own
          .update(entries => ({
            ...entries,
            parks: entries.parks.map(each => (each.id === park.id ? { ...each, timeZone } : each)),
          }))
          .catch(noop);
      }
      return { ...park, timeZone };
    },
  };
}
