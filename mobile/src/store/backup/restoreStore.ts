import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { PickedFile } from '../../device/files';
import { BACKUP_LIMITS, tooLarge } from '../../domain/backup/layout';
import { addsAnything } from '../../domain/backup/preview';
import { requireRoom } from '../../storage/backup/room';
import type { Job, Jobs } from '../jobs';
import type { ReadonlyStore } from '../recordStore';
import { applyBackup } from './applyBackup';
import type { BackupStatusStore } from './backupStatus';
import type { Logbook } from './extras';
import { refuseAsFileFault } from './fileFaults';
import { inspectBackup, type Inspected, type Preview } from './inspectBackup';

export const INCOMING = 'restore';
const ZIP = `${INCOMING}/backup.zip`;
const UNPACKED = `${INCOMING}/unpacked`;

export interface RestoreStore extends ReadonlyStore<{ preview: Preview | null }> {
  /** Checks a file and fills `preview`, changing nothing. False when the user cancels. */
  inspect(file: Omit<PickedFile, 'name'>): Promise<boolean>;
  /** Restores the file in `preview`. False when the user cancels. */
  apply(): Promise<boolean>;
  /** Forgets the file, and frees the space that it took. */
  close(): Promise<void>;
}

export function createRestoreStore(
  stores: Logbook,
  status: BackupStatusStore,
  jobs: Jobs,
): RestoreStore {
  const { cache, diskSpace } = stores.device;
  const { setState, ...store } = createStore(() => ({ preview: null as Preview | null }));
  let inspected: Inspected | null = null;

  async function close(): Promise<void> {
    inspected = null;
    setState({ preview: null });
    await cache.remove(INCOMING).catch(noop);
  }

  async function read({ uri, size }: Omit<PickedFile, 'name'>, job: Job): Promise<Inspected> {
    if ((size ?? 0) > BACKUP_LIMITS.bytes) {
      throw tooLarge();
    }
    await requireRoom(diskSpace, size ?? 0);
    await cache.copyIn(uri, ZIP);
    return inspectBackup(stores, { folder: cache, path: ZIP }, UNPACKED, job);
  }

  const apply = (backup: Inspected, job: Job): Promise<void> =>
    addsAnything(backup.preview.gains)
      ? applyBackup(stores, status, backup, job)
      : status.setRestoring(false);

  return {
    ...store,
    close,

    async inspect(file) {
      await close();
      try {
        inspected = await jobs.run('opening', job => read(file, job)).catch(refuseAsFileFault);
      } finally {
        await (inspected ? setState({ preview: inspected.preview }) : close());
      }
      return inspected !== null;
    },

    async apply() {
      const backup = inspected;
      if (!backup) {
        return false;
      }
      const outcome = await jobs
        .run('unpacking', job => apply(backup, job))
        .catch(refuseAsFileFault);
      return outcome !== null;
    },
  };
}
