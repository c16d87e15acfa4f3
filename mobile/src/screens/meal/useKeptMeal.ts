import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';

/** Reopens the Meal Form if the app was killed with one half filled in. */
export function useKeptMeal(): void {
  const navigation = useNavigation();
  const { log, mealDraft } = useStores();
  useEffect(() => {
    const { kept } = mealDraft.getState();
    if (kept && log.getState().ledger.entries.some(({ id }) => id === kept.visitId)) {
      navigation.navigate('MealForm', { visitId: kept.visitId, mealId: kept.mealId });
    }
  }, [navigation, log, mealDraft]);
}
