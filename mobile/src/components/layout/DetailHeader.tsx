import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import Surface from '../Surface';

interface DetailHeaderProps {
  /** What stands on the black. */
  top: ReactNode;
  children: ReactNode;
}

/** The black top of a detail screen, and the start of the white sheet that rises over it. */
export default function DetailHeader({ top, children }: DetailHeaderProps): ReactElement {
  return (
    <Surface tone="dark">
      <View style={styles.top}>{top}</View>
      <Surface tone="light" style={styles.sheet}>
        {children}
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  // The overlap hides the seam that a fractional height would leave.
  sheet: {
    gap: space.lg,
    padding: space.gutter,
    paddingBottom: space.md,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
