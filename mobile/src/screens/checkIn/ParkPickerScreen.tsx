import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SheetScreen from '../../components/layout/SheetScreen';
import type { Park } from '../../domain/places/places';
import type { ScreenProps } from '../../navigation/params';
import ParkSearch from './ParkSearch';
import { useCheckIn } from './useCheckIn';
import { useNearby } from './useNearby';

export default function ParkPickerScreen({ navigation }: ScreenProps<'ParkPicker'>): ReactElement {
  const { t } = useTranslation();
  const nearby = useNearby();
  const checkIn = useCheckIn();

  async function handleChoose(park: Park): Promise<void> {
    const visitId = await checkIn(park);
    if (visitId) {
      navigation.replace('VisitDetail', { visitId });
    }
  }

  return (
    <SheetScreen title={t('parkPicker.title')} scrolls={false}>
      <ParkSearch nearby={nearby} onChoose={handleChoose} />
    </SheetScreen>
  );
}
