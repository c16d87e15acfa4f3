import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { plainRide } from '../../domain/visits/records';
import { countsByAttraction } from '../../domain/visits/timeline';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useLogRide } from '../ride/useLogRide';
import { useStartWaiting } from '../ride/useStartWaiting';
import { useActive } from './useActive';

interface RideAgainRowProps {
  visitId: string;
  attractionId: string;
}

function RideAgainRow({ visitId, attractionId }: RideAgainRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormat().name(usePlaces().attraction(attractionId));
  const logRide = useLogRide(visitId);
  const startWaiting = useStartWaiting(visitId);
  const ride = useActive((visit, park) => ({
    today: countsByAttraction(visit).get(attractionId),
    total: park.attractions[attractionId],
    isQueued: visit.queue?.attractionId === attractionId,
  }));

  return (
    ride && (
      <ListRow
        title={name}
        subtitle={t(ride.today ? 'home.todayAndInAll' : 'home.inAll', ride)}
        highlight={ride.isQueued ? 'accent' : undefined}
        onPress={() => navigation.navigate('RideForm', { visitId, attractionId })}>
        <IconButton
          icon="timer-sand"
          label={t('queue.startFor', { name })}
          onPress={() => startWaiting(attractionId)}
        />
        <Button
          compact
          label="+1"
          aria-label={t('home.rideAgainLabel', { name })}
          onPress={() => logRide(plainRide(attractionId))}
        />
      </ListRow>
    )
  );
}

export default memo(RideAgainRow);
