import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { isFinal, type Progress } from '../../store/jobs';
import { size, space } from '../../theme/tokens';

/** With less room than this, Cancel goes under the bar. */
const BAR_WIDTH = 120;

export default function JobProgress({ stage, percent }: Progress): ReactElement {
  const { t } = useTranslation();
  const { jobs } = useStores();
  const { fontScale } = useWindowDimensions();
  const label = t(`stages.${stage}`);
  return (
    <View style={styles.job}>
      <View style={[styles.progress, { flexBasis: BAR_WIDTH * fontScale }]}>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <ProgressBar fraction={percent / 100} label={label} />
      </View>
      {!isFinal(stage) && (
        <Button compact kind="plain" label={t('common.cancel')} onPress={jobs.cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  job: {
    minHeight: size.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  progress: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});
