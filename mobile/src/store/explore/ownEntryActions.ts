import {
  mergeEntry,
  parksAwaiting,
  removeEntry,
  renameEntry,
  type OwnEntryInput,
} from '../../domain/explore/ownEdits';
import { applyMerges, applyMergesToCredits } from '../../domain/places/merges';
import { Refusal } from '../../domain/refusal';
import { createSerial } from '../../storage/serial';
import type { CoreStores } from '../coreStores';
import type { ProStores } from '../pro/proFeature';

export interface OwnEntryActions {
  rename(id: string, input: OwnEntryInput): Promise<void>;
  /** Refused while anything in the log depends on the entry. */
  remove(id: string): Promise<void>;
  /** Free on any plan, however old the visits are: a merge is not an edit. */
  merge(id: string, targetId: string): Promise<void>;
  /** Rewrites whatever still names a merged entry. */
  finishMerges(): Promise<void>;
}

export function createOwnEntryActions(stores: CoreStores & ProStores): OwnEntryActions {
  const { badges, catalog, credits, log } = stores;
  const inOrder = createSerial();

  async function rewriteMerged(): Promise<void> {
    const { merges } = catalog.own.getState();
    const { ledger, active } = log.getState();
    const parks = parksAwaiting(merges, { places: catalog.getState().places, ledger });
    // The ledger knows nothing of the queue that the user is standing in.
    if (active && applyMerges(active, merges) !== active) {
      parks.add(active.parkId);
    }
    await credits.update(marks => applyMergesToCredits(marks, merges));
    if (parks.size > 0) {
      await log.rewrite(
        ledger.entries.filter(entry => parks.has(entry.parkId)).map(entry => entry.id),
        visit => visit && applyMerges(visit, merges),
      );
    }
  }

  const finishMerges = (): Promise<void> => inOrder(rewriteMerged);

  return {
    finishMerges,
    rename: (id, input) => catalog.own.update(own => renameEntry(own, id, input)),

    remove: id =>
      catalog.own.update(own => {
        const { ledger, active } = log.getState();
        if (active?.queue?.attractionId === id) {
          throw new Refusal('ownEntries.inUse');
        }
        const { places } = catalog.getState();
        return removeEntry(own, { places, ledger, credits: credits.getState() }, id);
      }),

    // Halfway through, one park's visits are under two ids, which must not earn a badge.
    merge: (id, targetId) =>
      badges.batch(async () => {
        // This one write decides the merge. The rest follows from it, now or at the next launch.
        await catalog.own.update(own => mergeEntry(own, catalog.getState().catalog, id, targetId));
        await finishMerges();
      }),
  };
}
