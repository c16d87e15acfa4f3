import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../Text';
import FieldError from './FieldError';

interface FieldProps {
  label: string;
  /** The key of a message. */
  error?: string;
  children: ReactNode;
}

/** A control with its label above it and its error below. */
export default function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="section" color="secondary">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
