import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarRows } from '../../components/charts/useBarRows';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import { usePeriodName } from './usePeriodName';
import { useRanking } from './useRanking';
import { useStats } from './useStats';

export default function RankingScreen({ route }: ScreenProps<'Ranking'>): ReactElement {
  const { name, period } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const periodName = usePeriodName();
  const bars = useRanking(name, useStats(period).overview);
  const renderBar = useBarRows(bars);
  const title = t(`statCards.${name}.title`);

  return (
    <Screen>
      <TopBar />
      <View style={styles.head}>
        <Text variant="section" color="secondary">
          {periodName(period)}
        </Text>
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </View>
      <FlashList
        role="list"
        aria-label={title}
        data={bars}
        keyExtractor={bar => bar.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <Text aria-hidden variant="label" color="secondary" style={styles.rank}>
              {index + 1}
            </Text>
            <View style={styles.bar}>{renderBar(item)}</View>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  row: { flexDirection: 'row', paddingHorizontal: space.gutter, paddingVertical: 2 },
  rank: { minWidth: 34, paddingTop: 6, paddingRight: space.xs },
  bar: { flex: 1 },
});
