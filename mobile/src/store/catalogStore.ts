import type { Catalog } from '@hanken/contract';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import bundled from '../../assets/catalog.json';
import type { Locale } from '../device/system';
import {
  NO_OWN_ENTRIES,
  ownEntriesSchema,
  ownId,
  type OwnAttractionInput,
  type OwnEntries,
} from '../domain/places/ownEntries';
import { placesOf, type Places } from '../domain/places/places';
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
}

export function createCatalogStore(persistence: Persistence, locale: Locale): CatalogStore {
  const own = createRecordStore(persistence, 'ownEntries', ownEntriesSchema, NO_OWN_ENTRIES);
  const stateOf = (catalog: Catalog): CatalogState => ({
    catalog,
    places: placesOf(catalog, own.getState()),
  });
  const { setState, ...store } = createStore(() => stateOf(bundled));
  own.subscribe(() => setState(({ catalog }) => stateOf(catalog)));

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
        const park = { id, name, timeZone: locale.timeZone() };
        return twin ? entries : { ...entries, parks: [...entries.parks, park] };
      });
      return id;
    },

    async addAttraction(parkId, input) {
      let id = ownId(uuid());
      await own.update(entries => {
        const { attractions } = entries;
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
  };
}
