import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { completionOf } from '../../domain/progress/completion';
import { useLedger } from '../../hooks/useLog';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import ParkRow from '../checkIn/ParkRow';
import { useCompletion } from './useCompletion';

export default function RemainingParksScreen({
  navigation,
  route,
}: ScreenProps<'RemainingParks'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { parks, nameOf, fractionOf } = useCompletion();
  const completion = completionOf(parks, useLedger().parks, route.params.scope);

  return (
    <Screen>
      <TopBar title={t('completion.remaining')} />
      <FlashList
        data={completion.remaining}
        keyExtractor={park => park.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ParkRow
              park={item}
              onChoose={() => navigation.navigate('ParkDetail', { parkId: item.id })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.head}>
            <View style={styles.line}>
              <Text variant="title" style={styles.place}>
                {nameOf(route.params.scope)}
              </Text>
              <Text variant="strong">{fractionOf(completion)}</Text>
            </View>
            <ProgressBar
              fraction={completion.visited / (completion.total || 1)}
              label={t('completion.rate')}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="flag-checkered"
            title={t('completion.doneTitle')}
            hint={t('completion.doneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, padding: space.gutter, paddingTop: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  place: { flexGrow: 1, flexShrink: 1 },
  item: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
