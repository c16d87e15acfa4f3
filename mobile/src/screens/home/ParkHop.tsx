import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import { parksNextDoor } from '../../domain/places/nearby';
import { usePlaces } from '../../hooks/useLog';
import { useCheckIn } from '../checkIn/useCheckIn';
import ParkChips from './ParkChips';

interface ParkHopProps {
  parkId: string;
}

function ParkHop({ parkId }: ParkHopProps): ReactElement | null {
  const { t } = useTranslation();
  const places = usePlaces();
  const checkIn = useCheckIn();
  const parks = parksNextDoor(places.parks, places.park(parkId));
  return parks.length === 0 ? null : (
    <Section title={t('home.nextDoor')}>
      <ParkChips parks={parks} onCheckIn={checkIn} />
    </Section>
  );
}

export default memo(ParkHop);
