import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import { showToast } from '../../components/feedback/toast';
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
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(within(visit, Date.now, mealInputSchema)),
    defaultValues: keptDraft ?? draftOf(visit, stored),
  });
  const draft = watch();
  const time = useController({ control, name: 'time' });
  const earlier = earlierMeals(useStore(log, log.history), visit.parkId, draft.item);
  const leave = useLeaveGuard(formState.isDirty || keptDraft !== null);

  const handleSave = handleSubmit(async input => {
    await timeline.saveMeal(visit.id, id, input);
    showToast({ message: t('record.saved') });
    leave();
  });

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
      />
      {earlier.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.earlier}
          contentContainerStyle={styles.chips}>
          {earlier.map(meal => (
            <Chip
              key={meal.item}
              icon="history"
              label={meal.item}
              onPress={() => handleRepeat(meal)}
            />
          ))}
        </ScrollView>
      )}
      <TextField
        control={control}
        name="priceYen"
        label={t('mealForm.price')}
        placeholder={t('mealForm.optional')}
        inputMode="numeric"
      />
      <MealPhotoField
        visitId={visit.id}
        mealId={id}
        draft={draft}
        onChange={photo => setValue('photo', photo, { shouldDirty: true })}
      />
      <RecordTime visit={visit} storedAt={stored?.at} controller={time} />
    </SheetScreen>
  );
}

export default withVisit(MealFormScreen);

const styles = StyleSheet.create({
  earlier: { flexGrow: 0, marginHorizontal: -space.gutter, marginTop: -space.sm },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
