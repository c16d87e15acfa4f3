import { debounce } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/system';
import { nextMergeOffer, type MergeOffer } from '../../domain/explore/likelyMatches';
import { SECOND } from '../../domain/time';
import type { CoreStores } from '../coreStores';
import { createRecordStore, type ReadonlyStore } from '../recordStore';

/** Keeps the matching out of the launch, and out of the tap that added an entry. */
const LOOK_DELAY = SECOND;

export interface MergeOfferStore extends ReadonlyStore<{ offer: MergeOffer | null }> {
  open(): Promise<void>;
  start(): Unsubscribe;
  /** That pair is never offered again. */
  decline(offer: MergeOffer): Promise<void>;
}

export function createMergeOfferStore(stores: CoreStores): MergeOfferStore {
  const { catalog } = stores;
  const schema = z.record(z.string(), z.string());
  const declined = createRecordStore(stores, 'declinedMerges', schema, {});
  const { setState, ...store } = createStore<{ offer: MergeOffer | null }>(() => ({ offer: null }));

  function look(): void {
    setState({
      offer: nextMergeOffer(
        catalog.getState().catalog,
        catalog.own.getState(),
        declined.getState(),
      ),
    });
  }

  return {
    ...store,
    open: declined.open,

    start() {
      const lookSoon = debounce(look, LOOK_DELAY);
      const unsubscribe = catalog.subscribe(() => {
        setState({ offer: null });
        lookSoon();
      });
      lookSoon();
      return () => {
        unsubscribe();
        lookSoon.cancel();
      };
    },

    async decline({ entry, target }) {
      await declined.update(pairs => ({ ...pairs, [entry.id]: target.id }));
      look();
    },
  };
}
