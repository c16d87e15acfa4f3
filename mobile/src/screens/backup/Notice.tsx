import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface NoticeProps {
  title: string;
  hint: string;
  /** The ways to settle it. */
  children: ReactNode;
}

export default function Notice({ title, hint, children }: NoticeProps): ReactElement {
  return (
    <Card style={[styles.card, { borderColor: usePalette().danger }]}>
      <View style={styles.texts}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  texts: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
