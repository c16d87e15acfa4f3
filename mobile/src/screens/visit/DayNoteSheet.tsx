import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import { dayNoteInputSchema } from '../../domain/visits/inputs';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import { useKeptDraft } from './useKeptDraft';

interface DayNoteSheetProps {
  visit: Visit;
  onClose: () => void;
}

export default function DayNoteSheet({ visit, onClose }: DayNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { visits } = useStores();
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(dayNoteInputSchema),
    defaultValues: { note: visit.note },
  });
  useKeptDraft(onClose, { getValues, reset });
  const handleSave = handleSubmit(details => visits.setDetails(visit.id, details).then(onClose));
  return (
    <Sheet
      title={t('visit.dayNote')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TextField
        control={control}
        name="note"
        label={t('visit.note')}
        placeholder={t('visit.dayNoteHint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
