import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    // Only iOS says so ahead of time.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardWillHide', () => setUp(false)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isUp;
}
