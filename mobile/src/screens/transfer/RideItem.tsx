import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import type { Places } from '../../domain/places/places';
import type { ListedRide } from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

interface RideItemProps {
  ride: ListedRide;
  /** The ride above it. The first of each day and park gets a heading. */
  previous?: ListedRide;
  /** With the entries that the import would add. */
  places: Places;
}

export default function RideItem({ ride, previous, places }: RideItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, parkId, count, time, waitMin } = ride;
  const attraction = places.attraction(ride.attractionId);
  return (
    <>
      {(previous?.date !== date || previous.parkId !== parkId) && (
        <Text role="heading" variant="label" color="secondary" style={styles.heading}>
          {format.line(
            date ? format.date(date, 'short') : t('import.figures.credits'),
            format.name(places.park(parkId)),
          )}
        </Text>
      )}
      <ListRow
        icon={GENRE_ICONS[attraction.genre]}
        title={format.name(attraction) + (count > 1 ? ` × ${count}` : '')}
        subtitle={format.line(
          time !== null && format.hoursAndMinutes(time),
          waitMin !== null && t('visit.wait', { minutes: waitMin }),
          format.seat(ride.seat),
          ride.note,
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
});
