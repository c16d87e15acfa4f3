import BackupScreen from '../../screens/backup/BackupScreen';
import RestoreScreen from '../../screens/backup/RestoreScreen';
import { Stack } from '../stack';

export type BackupParams = {
  Backup: undefined;
  Restore: { isStrandedSnapshot: boolean };
};

export const backupRoutes = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
