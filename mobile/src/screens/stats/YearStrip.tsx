import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { yearsVisited } from '../../domain/stats/overview';
import type { Period } from '../../domain/stats/period';
import { useLedger } from '../../hooks/useLog';
import { space } from '../../theme/tokens';

interface YearStripProps {
  year: Period;
  onChange: (year: Period) => void;
}

export default function YearStrip({ year, onChange }: YearStripProps): ReactElement | null {
  const years = yearsVisited(useLedger().entries);
  return years.length < 2 ? null : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.years}>
      {years.map(other => (
        <Chip
          key={other}
          role="radio"
          label={other}
          selected={other === year}
          onPress={() => onChange(other)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  years: { gap: space.sm, paddingHorizontal: space.gutter },
});
