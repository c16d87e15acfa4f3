import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '../components/feedback/confirm';
import { useGoBack } from './useGoBack';

/** Asks before a form with unsaved input is left. Gives the way out for once it is saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    isSaved.current = true;
    goBack();
  }, [goBack]);
}
