import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Backdrop from '../../components/feedback/Backdrop';
import { useEntrance } from '../../components/feedback/useEntrance';
import ProgressBar from '../../components/ProgressBar';
import Surface from '../../components/Surface';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';

interface WorkDialogProps {
  title: string;
}

/** Only its button stops the work: a stray tap must not throw away minutes of it. */
export default function WorkDialog({ title }: WorkDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { backupWork } = useStores();
  const { progress } = useStore(backupWork);
  const shown = useEntrance();
  if (!progress) {
    return null;
  }
  const stage = t(`backup.stages.${progress.stage}`);

  return (
    <>
      <Backdrop shown={shown} onDismiss={noop} />
      <View style={styles.frame}>
        <Surface tone="light" role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <View style={styles.stage}>
            <Text variant="label" aria-live="polite" style={styles.stageName}>
              {stage}
            </Text>
            {progress.percent > 0 && <Text variant="label">{`${progress.percent}%`}</Text>}
          </View>
          <ProgressBar fraction={progress.percent / 100} label={stage} />
          <Text variant="detail" color="secondary">
            {t('backup.keepOpen')}
          </Text>
          {progress.stage !== 'erasing' && (
            <Button kind="outline" label={t('common.cancel')} onPress={backupWork.cancel} />
          )}
        </Surface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: space.gutter },
  dialog: { gap: space.md, padding: space.gutter, borderRadius: radius.sheet },
  stage: { flexDirection: 'row', gap: space.sm },
  stageName: { flex: 1 },
});
