import { omit } from 'es-toolkit';
import { toInstant } from '../../domain/time';
import type { CoreStores, Feature } from '../coreStores';
import type { ProStores } from '../pro/proFeature';
import { createMapViewStore, type MapViewStore } from './mapViewStore';
import { createMergeOfferStore, type MergeOfferStore } from './mergeOfferStore';
import { createOwnEntryActions, type OwnEntryActions } from './ownEntryActions';

export interface ExploreStores {
  mapView: MapViewStore;
  mergeOffer: MergeOfferStore;
  ownEntries: OwnEntryActions;
  /** Marking and unmarking both change the past, so both need Pro. */
  setRiddenBefore(attractionId: string, isMarked: boolean): Promise<void>;
}

export function createExplore(stores: CoreStores & ProStores): Feature<ExploreStores> {
  const { catalog, credits, log, pro } = stores;
  const mergeOffer = createMergeOfferStore(stores);
  const ownEntries = createOwnEntryActions(stores);
  // The log must open on a full phone too, and what is left over is tried again.
  const finishMerges = (): Promise<void> => ownEntries.finishMerges().catch(() => undefined);

  return {
    stores: {
      mapView: createMapViewStore(),
      mergeOffer,
      ownEntries,

      async setRiddenBefore(id, isMarked) {
        pro.require('riddenBefore');
        await credits.update(marks =>
          isMarked ? { [id]: { addedAt: toInstant(Date.now()) }, ...marks } : omit(marks, [id]),
        );
      },
    },

    async open() {
      await Promise.all([mergeOffer.open(), finishMerges()]);
    },

    start() {
      // A form that was open during a merge, an Undo or a restored backup can bring an old id back.
      const stops = [
        mergeOffer.start(),
        log.subscribe(finishMerges),
        catalog.own.subscribe(finishMerges),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
