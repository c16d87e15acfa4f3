import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from './Text';

interface FigureProps {
  value: string;
  label: string;
}

/** A heavy numeral over its label. Several share a row. */
export default function Figure({ value, label }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="title">{value}</Text>
      <Text variant="section" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 72 },
});
