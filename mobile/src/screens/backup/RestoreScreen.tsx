import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { showToast } from '../../components/feedback/toast';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { addsAnything } from '../../domain/backup/preview';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import ConflictCard from './ConflictCard';
import RestoreTicket from './RestoreTicket';
import { useWorkDialog } from './useWorkDialog';

const GAPS = ['records', 'photos', 'newer'] as const;

export default function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>): ReactElement {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const withDialog = useWorkDialog();
  const { backupStatus, restore, snapshots } = useStores();
  const { preview } = useStore(restore);
  useEffect(() => navigation.addListener('beforeRemove', restore.close), [navigation, restore]);
  if (!preview) {
    return <Screen />;
  }
  const { conflicts, gaps } = preview;
  const adds = addsAnything(preview.gains);

  async function handleRestore(): Promise<void> {
    if (!(await withDialog(t('restore.working'), restore.apply))) {
      // Stopped halfway, it has made this preview untrue.
      if (backupStatus.getState().isRestoring) {
        goBack();
      }
      return;
    }
    const { stranded } = snapshots.getState();
    if (stranded && route.params.isStrandedSnapshot && gaps.records + gaps.newer === 0) {
      await snapshots.discard(stranded);
    }
    goBack();
    if (adds) {
      // The backup may have changed the language.
      showToast({ message: i18n.t('restore.done') });
    }
  }

  const header = (
    <View style={styles.header}>
      <RestoreTicket preview={preview} />
      {GAPS.filter(gap => gaps[gap] > 0).map(gap => (
        <ListRow
          key={gap}
          icon="alert-circle-outline"
          title={t(`restore.gaps.${gap}`, { count: gaps[gap] })}
          subtitle={t(`restore.gapHints.${gap}`)}
        />
      ))}
      {adds && (
        <Text variant="detail" color="secondary">
          {t('restore.safe')}
        </Text>
      )}
      {conflicts.length > 0 && (
        <Section title={t('restore.conflicts', { count: conflicts.length })}>
          <Text variant="detail">{t('restore.conflictsHint')}</Text>
        </Section>
      )}
    </View>
  );

  return (
    <Screen>
      <TopBar title={t('restore.title')} />
      <FlashList
        tabIndex={0}
        data={conflicts}
        renderItem={({ item }) => <ConflictCard conflict={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
        <Button label={t(adds ? 'restore.action' : 'common.done')} onPress={handleRestore} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  list: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
