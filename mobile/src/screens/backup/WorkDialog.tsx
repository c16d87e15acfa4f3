import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Backdrop from '../../components/feedback/Backdrop';
import { useEntrance } from '../../components/feedback/useEntrance';
import Surface from '../../components/Surface';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';
import JobProgress from '../transfer/JobProgress';

interface WorkDialogProps {
  title: string;
}

/** Only its button stops the work: a stray tap must not throw away minutes of it. */
export default function WorkDialog({ title }: WorkDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { progress } = useStore(useStores().jobs);
  const shown = useEntrance();
  if (!progress) {
    return null;
  }

  return (
    <>
      <Backdrop shown={shown} onDismiss={noop} />
      <View style={styles.frame}>
        <Surface tone="light" role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {t('backup.keepOpen')}
          </Text>
          <JobProgress {...progress} />
        </Surface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: space.gutter },
  dialog: { gap: space.md, padding: space.gutter, borderRadius: radius.sheet },
});
