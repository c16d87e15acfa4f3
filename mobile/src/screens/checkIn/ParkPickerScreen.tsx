import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SheetScreen from '../../components/layout/SheetScreen';
import type { Park } from '../../domain/places/places';
import type { ScreenProps } from '../../navigation/params';
import AfterMidnight from './AfterMidnight';
import ParkSearch from './ParkSearch';
import { useCheckIn } from './useCheckIn';
import { useNearby } from './useNearby';

export default function ParkPickerScreen({ navigation }: ScreenProps<'ParkPicker'>): ReactElement {
  const { t } = useTranslation();
  const nearby = useNearby();
  const checkIn = useCheckIn();

  async function handleChoose(park: Park, isJustAdded?: boolean): Promise<void> {
    const visitId = await checkIn(park, { isConfirmed: isJustAdded });
    if (visitId) {
      navigation.replace('VisitDetail', { visitId });
    }
  }

  return (
    <SheetScreen title={t('parkPicker.title')} scrolls={false}>
      <ParkSearch nearby={nearby} addLabel={t('parkPicker.addAndCheckIn')} onChoose={handleChoose}>
        <AfterMidnight onBackfill={() => navigation.replace('PastVisitForm', {})} />
      </ParkSearch>
    </SheetScreen>
  );
}
