import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import JobProgress from './JobProgress';

interface ActionBarProps {
  children: ReactNode;
}

/** The buttons at the foot of a screen. While a job runs, its progress takes their place. */
export default function ActionBar({ children }: ActionBarProps): ReactElement {
  const { progress } = useStore(useStores().jobs);
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + space.md }]}>
      {progress ? <JobProgress {...progress} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
});
