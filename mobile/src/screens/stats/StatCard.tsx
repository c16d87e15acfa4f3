import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

interface StatCardProps {
  title: string;
  /** Stands opposite the title. */
  figure?: string;
  /** What the figures cover or, with none, how to get some. */
  note?: string;
  children?: ReactNode;
}

export default function StatCard({ title, figure, note, children }: StatCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
        {figure ? <Text variant="strong">{figure}</Text> : null}
        {note ? (
          <Text variant="detail" color="secondary" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { width: '100%' },
});
