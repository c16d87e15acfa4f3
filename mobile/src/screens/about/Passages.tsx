import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

export interface Passage {
  heading: string;
  text: string;
}

interface PassagesProps {
  passages: Passage[];
}

export default function Passages({ passages }: PassagesProps): ReactElement {
  return (
    <View style={styles.passages}>
      {passages.map(({ heading, text }) => (
        <View key={heading} style={styles.passage}>
          <Text role="heading" variant="strong">
            {heading}
          </Text>
          <Text selectable variant="detail" color="secondary">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passages: { gap: space.gutter, paddingBottom: space.sm },
  passage: { gap: space.xs },
});
