import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Icon, { type IconName } from '../../../components/Icon';
import { GENRE_ICONS, RECORD_ICONS } from '../../../components/icons';
import type { Step } from '../../../domain/stats/firsts';
import type { Stats } from '../../../domain/stats/stats';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import CardLink from '../CardLink';
import StatCard from '../StatCard';
import FactRow from './FactRow';

const AT_FIRST = 4;
const ICONS: Record<Step['kind'], IconName> = {
  park: 'flag-variant',
  coaster: GENRE_ICONS.coaster,
  ride: RECORD_ICONS.ride,
};

export default function MilestonesCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const places = usePlaces();
  const [shown, setShown] = useState(AT_FIRST);
  const { milestones } = stats;
  return (
    <StatCard
      title={t('statCards.milestones.title')}
      note={milestones.length === 0 ? t('statCards.milestones.empty') : undefined}>
      {milestones.slice(0, shown).map(({ kind, number, id, visitId, date }) => (
        <FactRow
          key={kind + number}
          icon={ICONS[kind]}
          title={t(`statCards.milestones.${number === 1 ? 'first' : 'nth'}.${kind}`, { number })}
          detail={format.line(
            format.date(date, 'short'),
            format.name(kind === 'park' ? places.park(id) : places.attraction(id)),
          )}
          onPress={() => navigation.navigate('VisitDetail', { visitId })}>
          <Icon name="chevron-right" size={20} color="secondary" />
        </FactRow>
      ))}
      {milestones.length > shown && (
        <CardLink
          label={t('stats.showAll')}
          figure={format.number(milestones.length)}
          icon="chevron-down"
          onPress={() => setShown(Infinity)}
        />
      )}
    </StatCard>
  );
}
