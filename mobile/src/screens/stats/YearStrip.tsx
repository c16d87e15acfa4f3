import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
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
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);

  /** The strip opens on the chosen year, with its neighbour in sight. */
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    strip.current?.scrollTo({ x: Math.max(0, layout.x - 1.5 * layout.width), animated: false });
  }

  return years.length < 2 ? null : (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('stats.year')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.years}>
      {years.map(other => (
        <Chip
          key={other}
          role="radio"
          label={other}
          selected={other === year}
          onLayout={event => other === year && reveal(event)}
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
