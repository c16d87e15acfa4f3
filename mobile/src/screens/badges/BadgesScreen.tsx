import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import Text from '../../components/Text';
import { CONDITION_TYPES } from '../../domain/badges/badges';
import type { BadgeProgress } from '../../domain/badges/progress';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import BadgeGrid from './BadgeGrid';
import { useBadges } from './useBadges';

export default function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const all = useBadges();
  const tally = (badges: BadgeProgress[]): string =>
    t('badges.fraction', {
      reached: badges.filter(({ earnedAt }) => earnedAt).length,
      total: badges.length,
    });

  return (
    <Screen>
      <TopBar title={t('badges.title')}>
        <Text variant="strong" color="accent" style={styles.tally}>
          {tally(all)}
        </Text>
      </TopBar>
      <FlatList
        data={CONDITION_TYPES}
        keyExtractor={type => type}
        initialNumToRender={2}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.gutter }]}
        renderItem={({ item: type }) => {
          const badges = all.filter(({ badge }) => badge.conditionType === type);
          return (
            <Section title={format.line(t(`badges.kinds.${type}`), tally(badges))}>
              <BadgeGrid badges={badges} />
            </Section>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tally: { paddingRight: space.md },
  list: { gap: space.sm, paddingHorizontal: space.gutter },
});
