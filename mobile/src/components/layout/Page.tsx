import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

interface PageProps {
  children: ReactNode;
}

/** What scrolls between the top bar and the action bar. */
export default function Page({ children }: PageProps): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
