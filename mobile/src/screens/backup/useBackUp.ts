import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import type { Omitted } from '../../domain/backup/format';
import { useStores } from '../../hooks/useStores';
import { useWorkDialog } from './useWorkDialog';

export function useBackUp(): () => Promise<void> {
  const { t } = useTranslation();
  const { backUp } = useStores();
  const withDialog = useWorkDialog();

  function acceptGaps({ records, photos }: Omitted): Promise<boolean> {
    const lines = [
      records > 0 && t('backup.gapRecords', { count: records }),
      photos > 0 && t('backup.gapPhotos', { count: photos }),
      t('backup.gapsAdvice'),
    ];
    return confirm({
      title: t('backup.gapsTitle'),
      message: compact(lines).join('\n\n'),
      confirmLabel: t('backup.gapsAccept'),
    });
  }

  return async () => {
    if (await withDialog(t('backup.working'), () => backUp(acceptGaps))) {
      showToast({ message: t('backup.done') });
    }
  };
}
