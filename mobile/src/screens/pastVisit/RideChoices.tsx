import { xor } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import Text from '../../components/Text';
import { inPickerOrder } from '../../domain/places/pickerOrder';
import { useFormat } from '../../hooks/useFormat';
import { useLedger, usePlaces } from '../../hooks/useLog';

interface RideChoicesProps {
  parkId: string;
  value: string[];
  onChange: (attractionIds: string[]) => void;
}

/** A tap for each attraction, which is about all that anyone recalls of an old visit. */
export default function RideChoices({
  parkId,
  value,
  onChange,
}: RideChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const attractions = places.attractionsOf(parkId);
  const closedMark = !places.park(parkId).closed && t('common.closed');
  const counts = useLedger().parks[parkId]?.attractions;
  const ordered = useMemo(() => inPickerOrder(attractions, counts ?? {}), [attractions, counts]);
  return ordered.length === 0 ? null : (
    <Field label={t('pastVisit.rides')}>
      <Text variant="detail" color="secondary">
        {t('pastVisit.ridesHint')}
      </Text>
      <ChipRow>
        {ordered.map(attraction => (
          <Chip
            key={attraction.id}
            label={format.line(format.name(attraction), attraction.closed && closedMark)}
            selected={value.includes(attraction.id)}
            onPress={() => onChange(xor(value, [attraction.id]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
