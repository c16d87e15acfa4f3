import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import type { Receipt } from '../../domain/transfer/receipts';
import { useStores } from '../../hooks/useStores';

export function useUndoImport(): (receipt: Receipt) => Promise<void> {
  const { t } = useTranslation();
  const { importer } = useStores();
  return async receipt => {
    const isSure = await confirm({
      title: t('import.undoTitle'),
      message: t('import.undoMessage', { name: receipt.fileName }),
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (isSure) {
      await importer.undo(receipt);
      showToast({ message: t('import.undone') });
    }
  };
}
