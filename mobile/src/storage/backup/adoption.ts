import { chunk, keyBy } from 'es-toolkit';
import type { Extras } from '../../domain/backup/format';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { BATCH_KEYS, type Records } from '../records';
import { visitKey } from '../visitRecords';
import { isPhoneAtFault, type Snapshot, type SnapshotFiles } from './snapshotFiles';

/** The stored records that hold a backup's extras, by their keys. */
export function extrasAsRecords(extras: Extras): Record<string, unknown> {
  const { credits, earnedBadges, ownEntries, settings } = extras;
  return {
    credits,
    ownEntries,
    badges: { earnedBadges },
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

/** The visits go in as they were stored. The log then opens them, and builds its summary. */
async function copyIn(records: Records, { reader, manifest }: Snapshot): Promise<void> {
  await reader.readVisits(manifest, {}, async page => {
    for (const visits of chunk(page, BATCH_KEYS)) {
      await records.write(keyBy(visits, ({ id }) => visitKey(id)));
    }
  });
  await records.write(extrasAsRecords(manifest.extras));
}

/**
 * Fills a new phone's storage from the newest snapshot that opens. It rejects only when the phone
 * is at fault, since the next launch can then do better. `clear` undoes an attempt.
 */
export async function adoptSnapshot(
  records: Records,
  files: SnapshotFiles,
  clear: () => Promise<void>,
): Promise<void> {
  const { snapshots, unopenedPaths } = await files.find();
  await clear();
  for (const snapshot of snapshots) {
    try {
      await files.tryTwice(snapshot.path, () => copyIn(records, snapshot));
      break;
    } catch (error) {
      if (isPhoneAtFault(error)) {
        throw error;
      }
      unopenedPaths.push(snapshot.path);
      await clear();
    }
  }
  // These may yet open, as after an update of the app.
  for (const path of unopenedPaths) {
    await files.strand(path);
  }
}
