import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import type { Rank } from '../../domain/explore/ranking';
import { UNKNOWN } from '../../locales/format';
import { space } from '../../theme/tokens';

interface SpecCardProps {
  label: string;
  /** Null when it is not known. */
  value: string | null;
  unit?: string;
  rank?: Rank | null;
  /** A small one with no card of its own, for a row of them. */
  compact?: boolean;
}

/** Two fit across the narrowest phone, until the text is made larger. */
const LEAST_WIDTH = 130;

export default function SpecCard({
  label,
  value,
  unit,
  rank,
  compact,
}: SpecCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = Math.max(width / 3, LEAST_WIDTH * fontScale);
  const place = rank && t('attraction.rank', { place: rank.place });
  const among = rank && t('attraction.among', { among: rank.among });
  const spoken = [label, value ?? UNKNOWN, value && unit, place, among].filter(Boolean).join(' ');
  return (
    <Card
      accessible
      role="group"
      aria-label={spoken}
      style={compact ? styles.compact : [styles.card, { flexBasis }]}>
      <Text variant="section" color="secondary">
        {label}
      </Text>
      <View style={styles.line}>
        <Text variant={compact ? 'button' : 'title'} color={value ? 'text' : 'secondary'}>
          {value ?? UNKNOWN}
        </Text>
        {value && unit ? (
          <Text variant="label" color="secondary">
            {unit}
          </Text>
        ) : null}
      </View>
      {rank && (
        <View aria-hidden style={styles.rank}>
          <ProgressBar fraction={rank.share} label={label} />
          <View style={styles.line}>
            <Text variant="caption" color="accent">
              {place}
            </Text>
            <Text variant="caption" color="secondary">
              {among}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 0, padding: 14 },
  compact: { gap: 0, padding: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  rank: { gap: space.sm, paddingTop: space.xs },
});
