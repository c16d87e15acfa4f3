import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Page from '../../components/layout/Page';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import { useLedger } from '../../hooks/useLog';
import FaultNotice from '../home/FaultNotice';
import { useMarkCount } from '../transfer/useMarkCount';
import BackupNotices from './BackupNotices';
import BackupTicket from './BackupTicket';
import EraseButton from './EraseButton';
import SnapshotStatus from './SnapshotStatus';
import { useBackUp } from './useBackUp';
import { usePreviewRestore } from './usePreviewRestore';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const previewRestore = usePreviewRestore();
  const backUp = {
    icon: 'export-variant',
    label: t('backup.action'),
    hint: t('backup.actionHint'),
    rowHint: t('backup.actionHint'),
    run: useBackUp(),
  } as const;
  const restore = {
    icon: 'backup-restore',
    label: t('restore.pick'),
    hint: t('backup.newPhone'),
    rowHint: t('restore.pickHint'),
    run: () => previewRestore(),
  } as const;
  // Someone who comes here with an empty log has most likely changed phones.
  const [main, other] =
    useLedger().entries.length + useMarkCount() > 0 ? [backUp, restore] : [restore, backUp];

  return (
    <Screen>
      <TopBar title={t('backup.title')} />
      <Page>
        <BackupNotices />
        <FaultNotice />
        <BackupTicket hint={main.hint}>
          <Button icon={main.icon} label={main.label} onPress={main.run} />
        </BackupTicket>
        <ListRow
          icon={other.icon}
          title={other.label}
          subtitle={other.rowHint}
          onPress={other.run}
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
