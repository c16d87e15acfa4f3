import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { inPickerOrder } from '../../domain/places/pickerOrder';
import type { Attraction } from '../../domain/places/places';
import { plainRide } from '../../domain/visits/records';
import { countsByAttraction } from '../../domain/visits/timeline';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useLogRide } from '../ride/useLogRide';
import { useStartWaiting } from '../ride/useStartWaiting';

interface RideAgainProps {
  visit: Visit;
}

const USUAL_RIDES = 3;

/** Today's rides keep their order, so that a row never moves from under the thumb that taps it. */
export default function RideAgain({ visit }: RideAgainProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const logRide = useLogRide(visit);
  const startWaiting = useStartWaiting(visit);
  const totals = useLedger().parks[visit.parkId]?.attractions ?? {};
  const today = countsByAttraction(visit);
  const usual = inPickerOrder(places.attractionsOf(visit.parkId), totals)
    .filter(({ id, closed }) => !closed && totals[id] > 0 && !today.has(id))
    .slice(0, USUAL_RIDES);

  function renderRow(attraction: Attraction): ReactElement {
    const { id } = attraction;
    const name = format.name(attraction);
    const counts = { today: today.get(id), total: totals[id] };
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={t(counts.today ? 'home.todayAndInAll' : 'home.inAll', counts)}>
        <IconButton
          icon="timer-sand"
          label={t('queue.startFor', { name })}
          onPress={() => startWaiting(id)}
        />
        <Button
          compact
          label="+1"
          aria-label={t('home.rideAgainLabel', { name })}
          onPress={() => logRide(plainRide(id))}
        />
      </ListRow>
    );
  }

  return (
    <>
      {today.size > 0 && (
        <Section title={t('home.rideAgain')}>
          {[...today.keys()].map(places.attraction).map(renderRow)}
        </Section>
      )}
      {usual.length > 0 && <Section title={t('home.usualRides')}>{usual.map(renderRow)}</Section>}
    </>
  );
}
