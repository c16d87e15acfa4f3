import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { confirm } from '../../components/feedback/confirm';
import { useStores } from '../../hooks/useStores';
import Notice from './Notice';
import { usePreviewRestore } from './usePreviewRestore';

/** What only the user can settle before the log is safe again. Usually nothing. */
export default function BackupNotices(): ReactElement {
  const { t } = useTranslation();
  const { backupStatus, snapshots } = useStores();
  const isRestoring = useStore(backupStatus, state => state.isRestoring);
  const { stranded, repair } = useStore(snapshots);
  const previewRestore = usePreviewRestore();

  async function handleDiscard(): Promise<void> {
    const isSure = await confirm({
      title: t('snapshot.discardTitle'),
      message: t('snapshot.discardMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure && stranded) {
      await snapshots.discard(stranded);
    }
  }

  return (
    <>
      {stranded && (
        <Notice title={t('snapshot.stranded')} hint={t('snapshot.strandedHint')}>
          <Button compact label={t('common.retry')} onPress={() => previewRestore(stranded)} />
          <Button compact kind="plain" label={t('snapshot.discard')} onPress={handleDiscard} />
        </Notice>
      )}
      {repair && (
        <Notice title={t('snapshot.repairable')} hint={t('snapshot.repairHint')}>
          <Button compact label={t('snapshot.repair')} onPress={() => previewRestore(repair)} />
        </Notice>
      )}
      {isRestoring && (
        <Notice title={t('restore.unfinished')} hint={t('restore.unfinishedHint')}>
          <Button compact label={t('restore.again')} onPress={() => previewRestore()} />
          <Button
            compact
            kind="plain"
            label={t('restore.leave')}
            onPress={() => backupStatus.setRestoring(false)}
          />
        </Notice>
      )}
    </>
  );
}
