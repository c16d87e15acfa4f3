import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import TextField from '../../components/forms/TextField';
import SheetScreen from '../../components/layout/SheetScreen';
import { noteInputSchema, within } from '../../domain/visits/inputs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import RecordFormFooter from '../visit/RecordFormFooter';
import RecordTime from '../visit/RecordTime';
import { useEditedRecord } from '../visit/useEditedRecord';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';

function NoteFormScreen({ visit, params }: VisitScreenProps<'NoteForm'>): ReactElement {
  const { t } = useTranslation();
  const { timeline } = useStores();
  const { id, stored } = useEditedRecord(visit.notes, params.noteId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(within(visit, Date.now, noteInputSchema)),
    defaultValues: { text: stored?.text ?? '', time: null },
  });
  const time = useController({ control, name: 'time' });
  const leave = useLeaveGuard(formState.isDirty);
  const handleSave = handleSubmit(async input => {
    await timeline.saveNote(visit.id, id, input);
    showToast({ message: t('record.saved') });
    leave();
  });

  return (
    <SheetScreen
      title={t(stored ? 'noteForm.editTitle' : 'noteForm.title')}
      footer={
        <RecordFormFooter kind="notes" stored={stored} onSave={handleSave} onDeleted={leave} />
      }>
      <TextField
        control={control}
        name="text"
        label={t('visit.note')}
        placeholder={t('noteForm.hint')}
        multiline
        autoFocus={!stored}
      />
      <RecordTime visit={visit} storedAt={stored?.at} controller={time} />
    </SheetScreen>
  );
}

export default withVisit(NoteFormScreen);
