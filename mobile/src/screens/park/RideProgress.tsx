import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import type { LineUp } from '../../domain/explore/lineUp';
import { space } from '../../theme/tokens';

interface RideProgressProps {
  lineUp: LineUp;
  isFiltered: boolean;
  onFilter: (isFiltered: boolean) => void;
}

/** "7 of 12 ridden", beside the filter that shows the other five. */
export default function RideProgress({
  lineUp,
  isFiltered,
  onFilter,
}: RideProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const ridden = lineUp.ridden.length;
  const total = ridden + lineUp.unridden.length;
  const label = t('park.progress', { ridden, total });
  return total === 0 ? null : (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="strong">{label}</Text>
        <ProgressBar fraction={ridden / total} label={label} />
      </View>
      <Chip
        icon="filter-variant"
        label={t('park.unridden')}
        selected={isFiltered}
        onPress={() => onFilter(!isFiltered)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  progress: { flexGrow: 1, flexBasis: 120, gap: 6 },
});
