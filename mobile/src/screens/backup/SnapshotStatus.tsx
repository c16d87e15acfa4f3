import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ListRow from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';
import { usePhoneTime } from './usePhoneTime';

export default function SnapshotStatus(): ReactElement {
  const { t } = useTranslation();
  const phoneTime = usePhoneTime();
  const { snapshots, backupStatus } = useStores();
  const { takenAt, hasFailed, isPaused } = useStore(snapshots);
  const isRestoring = useStore(backupStatus, state => state.isRestoring);
  useEffect(() => void snapshots.refresh(), [snapshots, isRestoring]);
  const trouble = (isPaused && t('snapshot.paused')) || (hasFailed && t('snapshot.failed'));
  const ready = takenAt && t('snapshot.ready', { time: phoneTime.dateAndTime(takenAt) });

  return (
    <ListRow
      icon={trouble ? 'shield-alert-outline' : 'shield-check-outline'}
      title={trouble || ready || t('snapshot.waiting')}
      subtitle={t(hasFailed ? 'snapshot.failedHint' : 'snapshot.hint')}
    />
  );
}
