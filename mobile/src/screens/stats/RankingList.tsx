import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarRows } from '../../components/charts/useBarRows';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';
import { useRanking, type Ranked, type RankingName } from './useRanking';

interface RankingListProps {
  name: RankingName;
  stats: Ranked;
}

export default function RankingList({ name, stats }: RankingListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { entries, barAt } = useRanking(name, stats);
  const renderBar = useBarRows();
  return (
    <FlashList
      role="list"
      aria-label={t(`statCards.${name}.title`)}
      data={entries}
      keyExtractor={entry => entry.id}
      contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
      renderItem={({ index }) => (
        <View style={styles.row}>
          <Text aria-hidden variant="label" color="secondary" style={styles.rank}>
            {index + 1}
          </Text>
          <View style={styles.bar}>{renderBar(barAt(index), barAt(0))}</View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.gutter, paddingVertical: 2 },
  rank: { minWidth: 34, paddingTop: 6, paddingRight: space.xs },
  bar: { flex: 1 },
});
