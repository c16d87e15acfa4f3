import { useNavigation } from '@react-navigation/native';

/** Leaves this screen, and only this one, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
