import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Surface from '../Surface';
import TearLine from '../TearLine';
import { radius, space } from '../../theme/tokens';

interface TicketProps {
  children: ReactNode;
  /** Below the tear line. */
  stub: ReactNode;
}

export default function Ticket({ children, stub }: TicketProps): ReactElement {
  return (
    <Surface tone="light" style={styles.ticket}>
      <View style={styles.part}>{children}</View>
      <TearLine />
      <View style={styles.part}>{stub}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  ticket: {
    gap: space.xs,
    marginBottom: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.sheet,
  },
  part: { gap: space.xs, paddingHorizontal: space.gutter },
});
