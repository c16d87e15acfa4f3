import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import FaultNotice from '../home/FaultNotice';
import Page from '../transfer/Page';
import BackupNotices from './BackupNotices';
import BackupTicket from './BackupTicket';
import EraseButton from './EraseButton';
import SnapshotStatus from './SnapshotStatus';
import { usePreviewRestore } from './usePreviewRestore';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const previewRestore = usePreviewRestore();

  return (
    <Screen>
      <TopBar title={t('backup.title')} />
      <Page>
        <BackupNotices />
        <FaultNotice />
        <BackupTicket />
        <ListRow
          icon="backup-restore"
          title={t('restore.pick')}
          subtitle={t('restore.pickHint')}
          onPress={() => previewRestore()}
        />
        <Section title={t('snapshot.title')}>
          <SnapshotStatus />
        </Section>
        <View style={{ paddingBottom: insets.bottom }}>
          <EraseButton />
        </View>
      </Page>
    </Screen>
  );
}
