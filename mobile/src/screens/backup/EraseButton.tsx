import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../components/feedback/confirm';
import { present } from '../../components/feedback/overlays';
import { showToast } from '../../components/feedback/toast';
import { useStores } from '../../hooks/useStores';
import EraseSheet, { type EraseChoice } from './EraseSheet';
import { useBackUp } from './useBackUp';
import { useWorkDialog } from './useWorkDialog';

export default function EraseButton(): ReactElement {
  const { t } = useTranslation();
  const { eraseEverything } = useStores();
  const backUp = useBackUp();
  const withDialog = useWorkDialog();

  // Its Cancel is where the sheet's red button was, so a double tap erases nothing.
  const askAgain = (): Promise<boolean> =>
    confirm({
      title: t('erase.confirmTitle'),
      message: t('erase.confirmMessage'),
      confirmLabel: t('erase.confirm'),
      destructive: true,
    });

  async function handlePress(): Promise<void> {
    const choice = await present<EraseChoice>(close => <EraseSheet onClose={close} />);
    if (choice === 'backUp') {
      await backUp();
    } else if (choice === 'erase' && (await askAgain())) {
      await withDialog(t('erase.working'), eraseEverything);
      showToast({ message: t('erase.done') });
    }
  }

  return (
    <Button
      kind="plainDanger"
      icon="trash-can-outline"
      label={t('erase.action')}
      onPress={handlePress}
    />
  );
}
