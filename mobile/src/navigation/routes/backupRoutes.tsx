export type BackupParams = {
  Backup: undefined;
};

export const backupRoutes = null;
