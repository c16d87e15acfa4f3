import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showUndo } from '../../components/feedback/toast';
import type { Park } from '../../domain/places/places';
import { parksByRecency } from '../../domain/progress/totals';
import { useFormat } from '../../hooks/useFormat';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import LastVisitOffer from './LastVisitOffer';
import ParkChips from './ParkChips';

const RECENT_PARKS = 5;

export default function CheckInPanel(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { visits } = useStores();
  const { entries } = useLedger();
  const parks = parksByRecency(entries)
    .map(usePlaces().park)
    .filter(park => !park.closed)
    .slice(0, RECENT_PARKS);

  async function handleQuickCheckIn(park: Park): Promise<void> {
    const visitId = await visits.checkIn(park.id);
    showUndo(t('checkIn.done', { park: format.name(park) }), () => visits.undoCheckIn(visitId));
  }

  return (
    <>
      <Button
        icon="ticket-confirmation"
        label={t('checkIn.action')}
        onPress={() => navigation.navigate('ParkPicker')}
      />
      {parks.length > 0 && <ParkChips parks={parks} onCheckIn={handleQuickCheckIn} />}
      {entries.length > 0 && <LastVisitOffer visitId={entries[0].id} />}
    </>
  );
}
