import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { statsOf } from '../../domain/stats/stats';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import RankingList from './RankingList';
import { usePeriodName } from './usePeriodName';
import { useWholeLog } from './useWholeLog';

export default function RankingScreen({ route }: ScreenProps<'Ranking'>): ReactElement {
  const { name, period } = route.params;
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const log = useWholeLog();
  const stats = useMemo(() => log && statsOf(log, period), [log, period]);

  return (
    <Screen>
      <TopBar />
      <View style={styles.head}>
        <Text variant="section" color="secondary">
          {periodName(period)}
        </Text>
        <Text role="heading" variant="headline">
          {t(`statCards.${name}.title`)}
        </Text>
      </View>
      {stats ? <RankingList name={name} stats={stats} /> : <Spinner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
