import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { isWriting, type Jobs } from '../../store/transfer/jobs';
import { size, space } from '../../theme/tokens';

interface ActionBarProps {
  jobs: Omit<Jobs, 'run'>;
  children: ReactNode;
}

/** The buttons at the foot of a screen. While a job runs, its progress takes their place. */
export default function ActionBar({ jobs, children }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { progress } = useStore(jobs);
  const label = progress && t(`transferTasks.${progress.task}`);
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + space.md }]}>
      {progress && label ? (
        <View style={styles.job}>
          <View style={styles.progress}>
            <Text variant="label" aria-live="polite">
              {label}
            </Text>
            <ProgressBar fraction={progress.fraction} label={label} />
          </View>
          {!isWriting(progress.task) && (
            <Button compact kind="plain" label={t('common.cancel')} onPress={jobs.cancel} />
          )}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
  job: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.sm },
});
