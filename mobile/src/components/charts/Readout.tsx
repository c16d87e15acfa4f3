import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { surfaces } from '../../theme/palette';
import { space } from '../../theme/tokens';
import Text from '../Text';

export interface Reading {
  name: string;
  value: string;
}

/** The value of the mark that was tapped. */
export default function Readout({ name, value }: Reading): ReactElement {
  return (
    <View accessible role="status" style={styles.row}>
      <Text variant="detail" color="secondary">
        {name}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: surfaces.dark.border,
  },
});
