import { noop } from 'es-toolkit';
import { DAY } from '../../domain/time';
import { OUTGOING } from '../../storage/backup/backupWriter';
import { SnapshotFiles } from '../../storage/backup/snapshotFiles';
import { StoragePhase } from '../../storage/backup/storagePhase';
import type { AccountStores } from '../account/accountFeature';
import type { Feature } from '../coreStores';
import { createBackUp, type BackUp } from './backUp';
import { createBackupStatus, type BackupStatusStore } from './backupStatus';
import type { Logbook } from './extras';
import { createRestoreStore, INCOMING, type RestoreStore } from './restoreStore';
import { createSnapshotStore, type SnapshotStore } from './snapshotStore';
import { createWorkStore, type WorkStore } from './workStore';

export interface BackupStores {
  backupStatus: BackupStatusStore;
  backupWork: Omit<WorkStore, 'run'>;
  backUp: BackUp;
  restore: RestoreStore;
  snapshots: SnapshotStore;
  /** Leaves the app as if newly installed, but for the withdrawals of shared photos. */
  eraseEverything(): Promise<void>;
}

export function createBackup(
  stores: Logbook & AccountStores,
  restart: () => void,
): Feature<BackupStores> {
  const { device, records } = stores;
  const files = new SnapshotFiles(device);
  const phase = new StoragePhase(records, device, files);
  const status = createBackupStatus(stores);
  const work = createWorkStore();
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
      backupWork: work,
      backUp: createBackUp(stores, status, work),
      restore: createRestoreStore(stores, status, work),
      snapshots,

      async eraseEverything() {
        await work.run(begin => {
          begin('erasing');
          return erase();
        });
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
