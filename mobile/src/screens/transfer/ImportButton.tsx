import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../components/feedback/confirm';
import type { ImportPlan } from '../../domain/transfer/plan';
import { useIsPro, useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';

export default function ImportButton({ imported, unresolved }: ImportPlan['rows']): ReactElement {
  const { t } = useTranslation();
  const { importer } = useStores();
  const isPro = useIsPro();
  const requirePro = useRequirePro();

  const mayLeaveOut = (): Promise<boolean> =>
    confirm({
      title: t('import.leaveOutTitle', { count: unresolved }),
      message: t('import.leaveOutMessage'),
      confirmLabel: t('import.leaveOutAction'),
    });

  async function handlePress(): Promise<void> {
    if ((await requirePro('import')) && (unresolved === 0 || (await mayLeaveOut()))) {
      await importer.commit();
    }
  }

  return (
    <Button
      icon={isPro || imported === 0 ? undefined : 'lock'}
      label={imported > 0 ? t('import.action', { count: imported }) : t('import.nothing')}
      disabled={imported === 0}
      onPress={handlePress}
    />
  );
}
