import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Surface from '../Surface';

interface ScreenProps {
  children?: ReactNode;
}

/** The black ground, clear of the status bar. */
export default function Screen({ children }: ScreenProps): ReactElement {
  return (
    <Surface tone="dark" style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
