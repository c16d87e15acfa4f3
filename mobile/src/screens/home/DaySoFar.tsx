import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { rideCountOf } from '../../domain/visits/timeline';
import { useFormat } from '../../hooks/useFormat';
import { useActiveVisit } from '../../hooks/useLog';

export default function DaySoFar(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const visit = useActiveVisit();
  return (
    visit && (
      <Text variant="detail" color="secondary">
        {format.line(
          t('home.since', { time: format.time(visit.entryAt, visit.timeZone) }),
          visit.rides.length > 0 && t('units.rides', { count: rideCountOf(visit) }),
          visit.meals.length > 0 && t('units.meals', { count: visit.meals.length }),
        )}
      </Text>
    )
  );
}
