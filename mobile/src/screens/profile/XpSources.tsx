import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import type { Totals } from '../../domain/progress/totals';
import { XP_PER } from '../../domain/progress/xp';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

interface XpSourcesProps {
  totals: Totals;
}

const SOURCES = ['parkDays', 'parks', 'rides', 'meals'] as const;

/** Where the XP came from, set out like a receipt. */
export default function XpSources({ totals }: XpSourcesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="list" aria-label={t('profile.xpSources')} style={styles.list}>
      {SOURCES.map(source => (
        <View key={source} accessible role="listitem" style={styles.line}>
          <View style={styles.item}>
            <Text variant="label">{t(`profile.sources.${source}`)}</Text>
            <Text variant="detail" color="secondary" style={styles.figure}>
              {`${format.number(totals[source])} × ${XP_PER[source]}`}
            </Text>
          </View>
          <Text variant="label" style={[styles.figure, styles.total]}>
            {format.number(totals[source] * XP_PER[source])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: space.gutter },
  line: { flexDirection: 'row', gap: space.sm },
  item: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  total: { minWidth: 64, textAlign: 'right' },
  figure: { fontVariant: ['tabular-nums'] },
});
