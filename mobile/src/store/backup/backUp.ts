import { noop } from 'es-toolkit';
import type { Omitted } from '../../domain/backup/format';
import { toInstant, wallTimeOf, type Instant } from '../../domain/time';
import { OUTGOING, writeBackup, type WrittenBackup } from '../../storage/backup/backupWriter';
import type { Job, Jobs } from '../jobs';
import type { BackupStatusStore } from './backupStatus';
import { extrasOf, omittedKeys, type Logbook } from './extras';
import { refuseAsFileFault } from './fileFaults';

/**
 * Writes a backup file and offers it to other apps. One that lacks something is offered only if
 * `acceptGaps` agrees. Resolves to whether an app took it.
 */
export type BackUp = (acceptGaps: (omitted: Omitted) => Promise<boolean>) => Promise<boolean>;

export function createBackUp(stores: Logbook, status: BackupStatusStore, jobs: Jobs): BackUp {
  const { device, faults, log } = stores;

  async function write(at: Instant, { begin }: Job): Promise<WrittenBackup> {
    await log.loadAll();
    const time = wallTimeOf(at, device.locale.timeZone()).replace('T', '-').replace(':', '');
    const source = {
      fileName: `hanken-backup-${time}.zip`,
      createdAt: at,
      history: log.history(),
      extras: extrasOf(stores),
      unreadable: omittedKeys(faults.getState()).length,
    };
    return writeBackup(device, source, begin);
  }

  return async acceptGaps => {
    const at = toInstant(Date.now());
    let isOffered = false;
    try {
      const written = await jobs.run('checking', job => write(at, job)).catch(refuseAsFileFault);
      if (!written) {
        return false;
      }
      const isComplete = written.omitted.records + written.omitted.photos === 0;
      isOffered = isComplete || (await acceptGaps(written.omitted));
      const isTaken =
        isOffered && (await device.shareSheet.share([written.uri], 'application/zip')) === 'shared';
      if (isTaken) {
        // The file is saved even if its date can't be.
        await status.update(state => ({ ...state, lastBackup: { at, isComplete } })).catch(noop);
      }
      return isTaken;
    } finally {
      // On Android an app may read the file after the sheet has closed, whatever the sheet said.
      if (!isOffered) {
        await device.cache.remove(OUTGOING).catch(noop);
      }
    }
  };
}
