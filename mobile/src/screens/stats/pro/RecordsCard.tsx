import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import type { Stats } from '../../../domain/stats/stats';
import { MEASURES, type Measure } from '../../../domain/stats/thrills';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { UNKNOWN } from '../../../locales/format';
import StatCard from '../StatCard';
import FactRow from './FactRow';

const LOOKS: Record<Measure, { icon: IconName; unit: string }> = {
  speedKmh: { icon: 'speedometer', unit: 'km/h' },
  heightM: { icon: 'arrow-collapse-up', unit: 'm' },
  lengthM: { icon: 'map-marker-distance', unit: 'm' },
};

export default function RecordsCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const places = usePlaces();
  return (
    <StatCard title={t('statCards.records.title')}>
      {MEASURES.map(measure => {
        const holder = stats.records[measure];
        const { icon, unit } = LOOKS[measure];
        return (
          <FactRow
            key={measure}
            icon={icon}
            title={t(`statCards.records.${measure}`)}
            figure={holder ? `${format.number(holder.value)} ${unit}` : UNKNOWN}
            detail={
              holder ? format.name(places.attraction(holder.id)) : t('statCards.records.unknown')
            }
            onPress={
              holder
                ? () => navigation.navigate('AttractionDetail', { attractionId: holder.id })
                : undefined
            }
          />
        );
      })}
    </StatCard>
  );
}
