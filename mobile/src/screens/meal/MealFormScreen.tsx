import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import { showToast } from '../../components/feedback/toast';
import ChipStrip from '../../components/forms/ChipStrip';
import TextField from '../../components/forms/TextField';
import SheetScreen from '../../components/layout/SheetScreen';
import { mealInputSchema, within, type MealDraft } from '../../domain/visits/inputs';
import { earlierMeals } from '../../domain/visits/suggestions';
import type { MealLog, Visit } from '../../domain/visits/visit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import RecordFormFooter from '../visit/RecordFormFooter';
import RecordTime from '../visit/RecordTime';
import { useEditedRecord } from '../visit/useEditedRecord';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';
import MealPhotoField from './MealPhotoField';
import { useMealPhoto } from './useMealPhoto';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

function draftOf(visit: Visit, meal?: MealLog): MealDraft {
  return {
    item: meal?.item ?? '',
    priceYen: String(meal?.priceYen ?? ''),
    photo: visit.photos.find(({ id }) => id === meal?.photoId) ?? null,
    time: null,
  };
}

function MealFormScreen({ visit, params }: VisitScreenProps<'MealForm'>): ReactElement {
  const { t } = useTranslation();
  const { log, mealDraft, timeline } = useStores();
  const { id, stored } = useEditedRecord(visit.meals, params.mealId);
  const [keptDraft] = useState(() => {
    const { kept } = mealDraft.getState();
    return kept?.mealId === id ? kept.draft : null;
  });
  const { control, formState, getValues, handleSubmit, setFocus, setValue, watch } = useForm({
    resolver: zodResolver(within(visit, Date.now, mealInputSchema)),
    defaultValues: keptDraft ?? draftOf(visit, stored),
  });
  const draft = watch();
  const time = useController({ control, name: 'time' });
  const earlier = earlierMeals(useStore(log, log.history), visit.parkId, draft.item);
  const photo = useMealPhoto(visit.id, id, { getValues, setValue });
  const leave = useLeaveGuard(formState.isDirty || photo.isPicking || keptDraft !== null);

  const save = handleSubmit(async input => {
    await timeline.saveMeal(visit.id, id, input);
    showToast({ message: t('record.saved') });
    leave();
  });
  const handleSave = (): Promise<void> => photo.arrived().then(() => save());

  function handleRepeat(meal: MealLog): void {
    setValue('item', meal.item, AS_TYPED);
    setValue('priceYen', draft.priceYen || draftOf(visit, meal).priceYen, AS_TYPED);
  }

  return (
    <SheetScreen
      title={t(stored ? 'mealForm.editTitle' : 'mealForm.title')}
      footer={
        <RecordFormFooter kind="meals" stored={stored} onSave={handleSave} onDeleted={leave} />
      }>
      <TextField
        control={control}
        name="item"
        label={t('mealForm.item')}
        placeholder={t('mealForm.itemHint')}
        autoFocus={!params.mealId}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('priceYen')}
      />
      {earlier.length > 0 && (
        <ChipStrip style={styles.earlier}>
          {earlier.map(meal => (
            <Chip
              key={meal.item}
              icon="history"
              label={meal.item}
              onPress={() => handleRepeat(meal)}
            />
          ))}
        </ChipStrip>
      )}
      <TextField
        control={control}
        name="priceYen"
        label={t('mealForm.price')}
        placeholder={t('mealForm.optional')}
        inputMode="numeric"
      />
      <MealPhotoField
        photo={draft.photo}
        isPicking={photo.isPicking}
        onPick={photo.pick}
        onRemove={() => setValue('photo', null, { shouldDirty: true })}
      />
      <RecordTime visit={visit} storedAt={stored?.at} controller={time} />
    </SheetScreen>
  );
}

export default withVisit(MealFormScreen);

const styles = StyleSheet.create({
  earlier: { marginTop: -space.sm },
});
