import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import Text from '../../components/Text';
import { ownParkInputSchema } from '../../domain/places/ownEntries';
import { useStores } from '../../hooks/useStores';

interface AddParkSheetProps {
  name: string;
  actionLabel: string;
  onClose: (parkId?: string) => void;
}

export default function AddParkSheet({
  name,
  actionLabel,
  onClose,
}: AddParkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(ownParkInputSchema),
    defaultValues: { name },
  });
  const handleAdd = handleSubmit(async input => onClose(await catalog.addPark(input.name)));
  return (
    <Sheet
      title={t('parkPicker.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={actionLabel} onPress={handleAdd} />}>
      <TextField
        control={control}
        name="name"
        label={t('parkPicker.name')}
        autoFocus={name === ''}
      />
      <Text variant="detail" color="secondary">
        {t('parkPicker.ownHint')}
      </Text>
    </Sheet>
  );
}
