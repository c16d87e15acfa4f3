import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/forms/ChipStrip';
import type { Park } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';

interface ParkChipsProps {
  parks: Park[];
  onCheckIn: (park: Park) => Promise<unknown>;
}

export default function ParkChips({ parks, onCheckIn }: ParkChipsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChipStrip>
      {parks.map(park => (
        <Chip
          key={park.id}
          icon="lightning-bolt"
          iconColor="accent"
          label={format.name(park)}
          aria-label={t('checkIn.at', { park: format.name(park) })}
          onPress={() => onCheckIn(park)}
        />
      ))}
    </ChipStrip>
  );
}
