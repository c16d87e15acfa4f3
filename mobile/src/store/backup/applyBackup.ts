import { chunk, omit } from 'es-toolkit';
import type { Watch } from '../../device/archiver';
import { photoName } from '../../domain/backup/format';
import { mergeVisit } from '../../domain/backup/mergeVisit';
import { applyMerges } from '../../domain/places/merges';
import type { Visit } from '../../domain/visits/visit';
import { restorePhoto } from '../../storage/backup/photoRestore';
import { eachWatched } from '../../storage/backup/watch';
import { visitKey } from '../../storage/visitRecords';
import type { Job } from '../jobs';
import type { BackupStatusStore } from './backupStatus';
import { restoreExtras, type Logbook } from './extras';
import type { Inspected } from './inspectBackup';

const VISITS_PER_STEP = 100;

/**
 * Makes way for the backup's copy of a visit that the phone can't open, keeping the unreadable text
 * under another key. False when even that can't be read, and the record has to stay where it is.
 */
async function makeWay({ faults, records }: Logbook, id: string): Promise<boolean> {
  const key = visitKey(id);
  if (!(await records.read([key]).catch(() => null))) {
    return false;
  }
  await records.setAside(key);
  await records.write({ [key]: null });
  faults.setState(current => omit(current, [key]), true);
  return true;
}

async function restoreVisits(
  stores: Logbook,
  visits: Map<string, Visit>,
  watch: Watch,
): Promise<void> {
  const { catalog, faults, log } = stores;
  const { merges } = catalog.own.getState();
  // The backup's merges reach the visits that only the phone has, too.
  const ids = log
    .history()
    .flatMap(visit => (applyMerges(visit, merges) === visit ? [] : visit.id));
  for (const id of visits.keys()) {
    if (!faults.getState()[visitKey(id)] || (await makeWay(stores, id))) {
      ids.push(id);
    }
  }
  let hasActiveVisit = false;
  await eachWatched(chunk(ids, VISITS_PER_STEP), watch, batch =>
    log.rewrite(batch, (phone, id) => {
      const backup = visits.get(id);
      if (!backup) {
        return phone && applyMerges(phone, merges);
      }
      hasActiveVisit ||= log.getState().active !== null;
      const { merged } = mergeVisit(phone, backup, { merges, hasActiveVisit, now: Date.now() });
      hasActiveVisit ||= merged.status === 'active';
      return merged;
    }),
  );
}

/**
 * Every step only adds, and skips what is already there, so a run that stops anywhere leaves a
 * sound log, and the next run finishes it. Records go before their files: no file is ever orphaned.
 */
export async function applyBackup(
  stores: Logbook,
  status: BackupStatusStore,
  { reader, manifest, preview, visits, photoIds }: Inspected,
  { begin }: Job,
): Promise<void> {
  // A damaged photo shows here, while nothing has changed yet.
  await reader.unpack([...photoIds].map(photoName), begin('unpacking'));
  const merging = begin('merging');
  await status.setRestoring(true);
  await stores.badges.batch(async () => {
    await restoreExtras(stores, manifest.extras);
    await restoreVisits(stores, visits, merging);
    const held = stores.log.history().flatMap(visit => visit.photos.map(({ id }) => id));
    await eachWatched(
      held.filter(id => photoIds.has(id)),
      begin('copying'),
      id => restorePhoto(stores.device, reader, id),
    );
  });
  // On a new phone, the file that its whole log came from is that log's last backup.
  const isOwnBackup = !manifest.snapshot && stores.log.history().length === visits.size;
  const isComplete = preview.gaps.records + preview.gaps.photos === 0;
  await status.update(({ lastBackup }) => ({
    lastBackup: lastBackup ?? (isOwnBackup ? { at: manifest.createdAt, isComplete } : null),
    isRestoring: false,
  }));
}
