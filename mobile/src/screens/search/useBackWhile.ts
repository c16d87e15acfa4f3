import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../hooks/useStores';

/** Takes Android's Back while a tab is in front and has something to leave. Keep `leave` stable. */
export function useBackWhile(isOn: boolean, leave: () => void): void {
  const { backButton } = useStores().device;
  useFocusEffect(
    useCallback(() => {
      const handleBack = (): boolean => {
        leave();
        return true;
      };
      return isOn ? backButton.subscribe(handleBack) : undefined;
    }, [backButton, isOn, leave]),
  );
}
