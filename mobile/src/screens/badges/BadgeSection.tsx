import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { highlightsOf } from '../../domain/badges/progress';
import BadgeGrid from './BadgeGrid';
import { useBadges } from './useBadges';

const SHOWN = 6;

export default function BadgeSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const all = useBadges();
  const earned = all.filter(({ earnedAt }) => earnedAt).length;
  return (
    <Section title={t('badges.title')}>
      <BadgeGrid badges={highlightsOf(all, SHOWN)} />
      <ListRow
        icon="medal-outline"
        title={t('badges.all')}
        subtitle={t('badges.earned', { earned, total: all.length })}
        onPress={() => navigation.navigate('Badges')}
      />
    </Section>
  );
}
