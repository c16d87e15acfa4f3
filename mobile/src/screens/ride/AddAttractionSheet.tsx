import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import Text from '../../components/Text';
import { likelyGenre } from '../../domain/places/likelyGenre';
import { ownAttractionInputSchema } from '../../domain/places/ownEntries';
import { useExplored } from '../../hooks/useExplored';
import { useStores } from '../../hooks/useStores';
import GenreField from './GenreField';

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
  const genre = likelyGenre(name, useExplored());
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
