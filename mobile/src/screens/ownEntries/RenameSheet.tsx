import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import type { OwnEntry } from '../../domain/explore/likelyMatches';
import { renameSchema } from '../../domain/explore/ownEdits';
import { useStores } from '../../hooks/useStores';
import GenreField from '../ride/GenreField';

interface RenameSheetProps {
  entry: OwnEntry;
  onClose: () => void;
}

export default function RenameSheet({ entry, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog, ownEntries } = useStores();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema(catalog.own.getState(), entry)),
    defaultValues: { name: entry.name, genre: 'genre' in entry ? entry.genre : null },
  });
  const { field: genre } = useController({ control, name: 'genre' });

  const handleSave = handleSubmit(async input => {
    await ownEntries.rename(entry.id, input);
    onClose();
  });

  return (
    <Sheet
      title={t('ownEntries.rename')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TextField
        control={control}
        name="name"
        label={t(genre.value ? 'rideForm.name' : 'parkPicker.name')}
        autoFocus
      />
      {genre.value && <GenreField value={genre.value} onChange={genre.onChange} />}
    </Sheet>
  );
}
