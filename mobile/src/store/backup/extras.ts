import { isEqual } from 'es-toolkit';
import { NO_EXTRAS, portableSettingsSchema, type Extras } from '../../domain/backup/format';
import { mergeExtras } from '../../domain/backup/mergeExtras';
import { extrasAsRecords } from '../../storage/backup/adoption';
import { visitKey } from '../../storage/visitRecords';
import type { CoreStores } from '../coreStores';
import type { ProStores } from '../pro/proFeature';
import type { Faults, RecordStore } from '../recordStore';

export type Logbook = CoreStores & ProStores;

export function extrasOf({ badges, catalog, credits, settings }: Logbook): Extras {
  return {
    earnedBadges: badges.getState().earnedBadges,
    credits: credits.getState(),
    ownEntries: catalog.own.getState(),
    settings: portableSettingsSchema.parse(settings.getState()),
  };
}

/** The keys of the records that could not be opened, and that belong in a backup. */
export function omittedKeys(faults: Faults): string[] {
  const extras = extrasAsRecords(NO_EXTRAS);
  return Object.keys(faults).filter(key => key in extras || key.startsWith(visitKey('')));
}

/** Badges go first, or a launch after a kill would earn them again under today's date. */
export async function restoreExtras(stores: Logbook, backup: Extras): Promise<void> {
  function merge<T>(
    store: RecordStore<T>,
    partOf: (extras: Extras, current: T) => T,
  ): Promise<void> {
    return store.update(current => {
      const next = partOf(mergeExtras(extrasOf(stores), backup).extras, current);
      return isEqual(next, current) ? current : next;
    });
  }
  await merge(stores.badges, ({ earnedBadges }, current) => ({ ...current, earnedBadges }));
  await merge(stores.catalog.own, ({ ownEntries }) => ownEntries);
  await merge(stores.credits, ({ credits }) => credits);
  await merge(stores.settings, ({ settings }, current) => ({ ...current, ...settings }));
}
