import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export default function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, { backgroundColor: usePalette().card }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
});
