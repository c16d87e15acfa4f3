import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

interface PassageProps {
  heading: string;
  text: string;
}

export default function Passage({ heading, text }: PassageProps): ReactElement {
  return (
    <View style={styles.passage}>
      <Text role="heading" variant="strong">
        {heading}
      </Text>
      <Text selectable variant="detail" color="secondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: space.xs, paddingBottom: space.sm },
});
