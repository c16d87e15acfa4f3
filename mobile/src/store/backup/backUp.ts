import { noop } from 'es-toolkit';
import type { Omitted } from '../../domain/backup/format';
import { toInstant, wallTimeOf } from '../../domain/time';
import { OUTGOING, writeBackup } from '../../storage/backup/backupWriter';
import type { BackupStatusStore } from './backupStatus';
import { countOmitted, extrasOf, type Logbook } from './extras';
import type { WorkStore } from './workStore';

/**
 * Writes a backup file and offers it to other apps. One that lacks something is offered only if
 * `acceptGaps` agrees. Resolves to whether an app took it.
 */
export type BackUp = (acceptGaps: (omitted: Omitted) => Promise<boolean>) => Promise<boolean>;

export function createBackUp(stores: Logbook, status: BackupStatusStore, work: WorkStore): BackUp {
  const { device, faults, log } = stores;

  return async acceptGaps => {
    const at = toInstant(Date.now());
    const time = wallTimeOf(at, device.locale.timeZone()).replace('T', '-').replace(':', '');
    let isTaken = false;
    try {
      const written = await work.run(async begin => {
        begin('checking');
        await log.loadAll();
        const source = {
          fileName: `hanken-backup-${time}.zip`,
          createdAt: at,
          history: log.history(),
          extras: extrasOf(stores),
          unreadable: countOmitted(faults.getState()),
        };
        return writeBackup(device, source, begin);
      });
      if (!written) {
        return false;
      }
      const isComplete = written.omitted.records + written.omitted.photos === 0;
      isTaken =
        (isComplete || (await acceptGaps(written.omitted))) &&
        (await device.shareSheet.share([written.uri], 'application/zip')) === 'shared';
      if (isTaken) {
        // The file is saved even if its date can't be.
        await status.update(state => ({ ...state, lastBackup: { at, isComplete } })).catch(noop);
      }
      return isTaken;
    } finally {
      // On Android the app that took the file reads it after the sheet has closed.
      if (!isTaken) {
        await device.cache.remove(OUTGOING).catch(noop);
      }
    }
  };
}
