import { GENRES } from '@hanken/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { choose } from '../../components/feedback/choose';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import type { OwnEntry } from '../../domain/explore/likelyMatches';
import { renameSchema } from '../../domain/explore/ownEdits';
import { useStores } from '../../hooks/useStores';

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

  async function handleGenre(): Promise<void> {
    const options = GENRES.map(value => ({
      value,
      label: t(`genres.${value}`),
      icon: GENRE_ICONS[value],
      selected: value === genre.value,
    }));
    genre.onChange((await choose(t('rideForm.genre'), options)) ?? genre.value);
  }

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
      {genre.value && (
        <ListRow
          icon={GENRE_ICONS[genre.value]}
          title={t('rideForm.genre')}
          subtitle={t(`genres.${genre.value}`)}
          onPress={handleGenre}
        />
      )}
    </Sheet>
  );
}
