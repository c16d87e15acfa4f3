import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { daysByMonth } from '../../domain/stats/overview';
import { monthsOf, type Period } from '../../domain/stats/period';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';
import { space } from '../../theme/tokens';

interface MonthGridProps {
  year: Period;
  selected?: Period;
  onChoose: (month: Period) => void;
}

/** A year's months. Those with no visit can't be chosen. */
export default function MonthGrid({ year, selected, onChoose }: MonthGridProps): ReactElement {
  const format = useFormat();
  const days = daysByMonth(useLedger().entries);
  return (
    <View style={styles.grid}>
      {chunk(monthsOf(year), 4).map(months => (
        <View key={months[0]} style={styles.row}>
          {months.map(month => (
            <Chip
              key={month}
              label={format.date(month, 'month')}
              selected={month === selected || undefined}
              disabled={!days[month]}
              onPress={() => onChoose(month)}
              style={styles.month}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  month: { flex: 1, paddingHorizontal: 0 },
});
