import { z } from 'zod';
import { createRecordStore, type Persistence, type RecordStore } from '../recordStore';

const schema = z.object({
  /** The last file that was handed to another app. */
  lastBackup: z.object({ at: z.iso.datetime(), isComplete: z.boolean() }).nullable(),
  /** Set before a restore's first write, and cleared after its last. */
  isRestoring: z.boolean(),
});
export type BackupStatus = z.infer<typeof schema>;

export interface BackupStatusStore extends RecordStore<BackupStatus> {
  setRestoring(isRestoring: boolean): Promise<void>;
}

export function createBackupStatus(persistence: Persistence): BackupStatusStore {
  const initial = { lastBackup: null, isRestoring: false };
  const store = createRecordStore<BackupStatus>(persistence, 'backupStatus', schema, initial);
  return {
    ...store,
    setRestoring: isRestoring =>
      store.update(status =>
        status.isRestoring === isRestoring ? status : { ...status, isRestoring },
      ),
  };
}
