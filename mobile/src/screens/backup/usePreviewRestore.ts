import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { SnapshotState } from '../../store/backup/snapshotStore';
import { useWorkDialog } from './useWorkDialog';

/** Opens the preview of that snapshot, or else of a file that the user picks. */
export function usePreviewRestore(): (snapshot?: SnapshotState['stranded']) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, restore, snapshots } = useStores();
  const withDialog = useWorkDialog();

  return async snapshot => {
    const file = snapshot ?? (await device.documentPicker.pick('zip'));
    if (file && (await withDialog(t('restore.reading'), () => restore.inspect(file)))) {
      navigation.navigate('Restore', {
        isStrandedSnapshot: file.uri === snapshots.getState().stranded?.uri,
      });
    }
  };
}
