import { zodResolver } from '@hookform/resolvers/zod';
import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import Text from '../../components/Text';
import { genreInName } from '../../domain/places/commonAttractions';
import { ownAttractionInputSchema } from '../../domain/places/ownEntries';
import { countCoasterCredits } from '../../domain/progress/credits';
import { useExplored } from '../../hooks/useExplored';
import { useStores } from '../../hooks/useStores';
import GenreField from './GenreField';

interface AddAttractionSheetProps {
  parkId: string;
  name: string;
  onClose: (attractionId?: string) => void;
}

/** Someone with more coasters than this, and than other rides, is counting them. */
const COUNTER_FROM = 10;

export default function AddAttractionSheet({
  parkId,
  name,
  onClose,
}: AddAttractionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  const { ledger, credits, places } = useExplored();
  // What a coaster counter adds is a coaster, and as anything else it would earn no credit.
  const [genre] = useState(() => {
    const logged = sumBy(Object.values(ledger.parks), park => Object.keys(park.attractions).length);
    const isCounter =
      countCoasterCredits(ledger, credits, places) >
      Math.max(COUNTER_FROM, (logged + Object.keys(credits).length) / 2);
    return genreInName(name) ?? (isCounter ? 'coaster' : 'other');
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(ownAttractionInputSchema),
    defaultValues: { name, genre },
  });
  const { field } = useController({ control, name: 'genre' });
  const handleAdd = handleSubmit(async input =>
    onClose(await catalog.addAttraction(parkId, input)),
  );
  return (
    <Sheet
      title={t('rideForm.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={handleAdd} />}>
      <TextField control={control} name="name" label={t('rideForm.name')} autoFocus={name === ''} />
      <GenreField value={field.value} onChange={field.onChange} />
      <Text variant="detail" color="secondary">
        {t('parkPicker.ownHint')}
      </Text>
    </Sheet>
  );
}
