import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { usePhoneTime } from './usePhoneTime';

export default function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const phoneTime = usePhoneTime();
  const navigation = useNavigation();
  const { backupStatus, snapshots } = useStores();
  const { lastBackup, isRestoring } = useStore(backupStatus);
  const { stranded, repair, hasFailed } = useStore(snapshots);
  const warning =
    (isRestoring && t('restore.unfinished')) ||
    (stranded && t('snapshot.stranded')) ||
    (repair && t('snapshot.repairable')) ||
    (hasFailed && t('snapshot.failed'));
  const last =
    lastBackup &&
    format.line(
      t('backup.lastOn', { date: phoneTime.date(lastBackup.at) }),
      !lastBackup.isComplete && t('backup.incomplete'),
    );

  return (
    <ListRow
      icon="backup-restore"
      title={t('backup.title')}
      subtitle={warning || last || t('backup.never')}
      highlight={warning ? 'danger' : undefined}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
