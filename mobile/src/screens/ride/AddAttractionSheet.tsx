import { GENRES } from '@hanken/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Sheet from '../../components/feedback/Sheet';
import Field from '../../components/forms/Field';
import TextField from '../../components/forms/TextField';
import { GENRE_ICONS } from '../../components/icons';
import Text from '../../components/Text';
import { ownAttractionInputSchema } from '../../domain/places/ownEntries';
import { useStores } from '../../hooks/useStores';

interface AddAttractionSheetProps {
  parkId: string;
  name: string;
  onClose: (attractionId?: string) => void;
}

export default function AddAttractionSheet({
  parkId,
  name,
  onClose,
}: AddAttractionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(ownAttractionInputSchema),
    defaultValues: { name, genre: 'other' as const },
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
      <Field label={t('rideForm.genre')}>
        <ChipRow>
          {GENRES.map(genre => (
            <Chip
              key={genre}
              role="radio"
              icon={GENRE_ICONS[genre]}
              label={t(`genres.${genre}`)}
              selected={field.value === genre}
              onPress={() => field.onChange(genre)}
            />
          ))}
        </ChipRow>
      </Field>
      <Text variant="detail" color="secondary">
        {t('parkPicker.ownHint')}
      </Text>
    </Sheet>
  );
}
