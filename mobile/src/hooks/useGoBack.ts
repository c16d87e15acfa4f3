import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen, and only this one, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
