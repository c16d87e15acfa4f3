import { noop } from 'es-toolkit';
import { DAY } from '../../domain/time';
import { OUTGOING } from '../../storage/backup/backupWriter';
import { SnapshotFiles } from '../../storage/backup/snapshotFiles';
import { StoragePhase } from '../../storage/backup/storagePhase';
import type { AccountStores } from '../account/accountFeature';
import type { Feature } from '../coreStores';
import type { Jobs } from '../jobs';
import { createBackUp, type BackUp } from './backUp';
import { createBackupStatus, type BackupStatusStore } from './backupStatus';
import type { Logbook } from './extras';
import { refuseAsFileFault } from './fileFaults';
import { createRestoreStore, INCOMING, type RestoreStore } from './restoreStore';
import { createSnapshotStore, type SnapshotStore } from './snapshotStore';

export interface BackupStores {
  backupStatus: BackupStatusStore;
  backUp: BackUp;
  restore: RestoreStore;
  snapshots: SnapshotStore;
  /** Leaves the app as if newly installed, but for the withdrawals of shared photos. */
  eraseEverything(): Promise<void>;
}

export function createBackup(
  stores: Logbook & AccountStores & { jobs: Jobs },
  restart: () => void,
): Feature<BackupStores> {
  const { device, jobs, records } = stores;
  const files = new SnapshotFiles(device);
  const phase = new StoragePhase(records, device, files);
  const status = createBackupStatus(stores);
  const snapshots = createSnapshotStore(stores, status, files);

  async function erase(): Promise<void> {
    let keep: string[] = [];
    // The snapshots go first: storage that is gone while they remain could be filled from them.
    await snapshots.endWith(async () => {
      keep = await stores.beforeErase();
      await phase.beginErasing(keep);
    });
    records.close();
    // The launch that follows finishes the work, and reports whatever stops it.
    await phase.wipe(keep).catch(noop);
    restart();
  }

  /** These can be gigabytes. Another app may still be uploading the last backup. */
  async function removeLeftovers(): Promise<void> {
    const { lastBackup } = status.getState();
    const isRecent = lastBackup !== null && Math.abs(Date.now() - Date.parse(lastBackup.at)) < DAY;
    await Promise.all([device.cache.remove(INCOMING), isRecent || device.cache.remove(OUTGOING)]);
  }

  return {
    stores: {
      backupStatus: status,
      backUp: createBackUp(stores, status, jobs),
      restore: createRestoreStore(stores, status, jobs),
      snapshots,

      async eraseEverything() {
        await jobs.run('erasing', erase).catch(refuseAsFileFault);
      },
    },

    prepare: () => phase.prepare(),
    open: status.open,

    start() {
      removeLeftovers().catch(noop);
      return snapshots.start();
    },
  };
}
