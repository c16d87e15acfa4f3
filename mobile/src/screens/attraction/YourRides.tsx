import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/ChipRow';
import Figure from '../../components/Figure';
import type { IconName } from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { rideHistoryOf } from '../../domain/explore/rideHistory';
import type { Attraction } from '../../domain/places/places';
import { timesRidden } from '../../domain/progress/totals';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useHistory, useLedger } from '../../hooks/useLog';
import { UNKNOWN } from '../../locales/format';
import { space } from '../../theme/tokens';
import RiddenBefore from './RiddenBefore';

interface YourRidesProps {
  attraction: Attraction;
}

export default function YourRides({ attraction }: YourRidesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const total = timesRidden(useLedger(), attraction.parkId, attraction.id);
  const history = useHistory(total > 0);
  const rides = useMemo(
    () => (total > 0 && history ? rideHistoryOf(history, attraction) : null),
    [total, history, attraction],
  );

  const dayRow = (icon: IconName, title: string, visit: Visit): ReactElement => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={format.date(visit.date)}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );

  return (
    <>
      <ChipRow>
        <Figure value={format.number(total)} label={t('attraction.yourRides')} />
        {rides && <Figure value={format.number(rides.days)} label={t('attraction.days')} />}
        {rides && attraction.lengthM !== null && (
          <Figure
            value={format.number((total * attraction.lengthM) / 1000)}
            label={t('attraction.distance')}
          />
        )}
      </ChipRow>
      {total === 0 && !attraction.closed && (
        <Text variant="detail" color="secondary">
          {t('attraction.notRidden')}
        </Text>
      )}
      {total > 0 && !history && <Spinner />}
      <View style={styles.rows}>
        {rides && (
          <>
            {dayRow('flag-variant', t('visit.firstRide'), rides.first)}
            {dayRow('calendar-check', t('attraction.lastRide'), rides.last)}
            <ListRow
              icon="seat-passenger"
              title={t('attraction.usualSeat')}
              subtitle={rides.usualSeat ? format.seat(rides.usualSeat) : UNKNOWN}
            />
          </>
        )}
        <RiddenBefore attractionId={attraction.id} isLogged={total > 0} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
