import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import { usualRides } from '../../domain/visits/suggestions';
import { countsByAttraction } from '../../domain/visits/timeline';
import { usePlaces } from '../../hooks/useLog';
import RideAgainRow from './RideAgainRow';
import { useActive } from './useActive';

interface RideAgainProps {
  visitId: string;
}

/** No row's button reorders the rows, so that one never moves from under the thumb that taps it. */
export default function RideAgain({ visitId }: RideAgainProps): ReactElement {
  const { t } = useTranslation();
  const places = usePlaces();
  const usual = useActive((visit, park) => usualRides(visit, park.attractions, places)) ?? [];
  const today = useActive(visit => [...countsByAttraction(visit).keys()]) ?? [];
  const others = today.filter(id => !usual.includes(id));
  const renderRow = (id: string): ReactElement => (
    <RideAgainRow key={id} visitId={visitId} attractionId={id} />
  );

  return (
    <>
      {others.length > 0 && <Section title={t('home.rideAgain')}>{others.map(renderRow)}</Section>}
      {usual.length > 0 && <Section title={t('home.usualRides')}>{usual.map(renderRow)}</Section>}
    </>
  );
}
