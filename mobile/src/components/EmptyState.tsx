import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';

interface EmptyStateProps {
  /** An icon's name, or a drawing. */
  icon: IconName | ReactElement;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export default function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      {typeof icon === 'string' ? <IconDisc icon={icon} size={72} /> : icon}
      <View style={styles.texts}>
        <Text variant="button" centered>
          {title}
        </Text>
        <Text variant="detail" color="secondary" centered>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  texts: { gap: space.xs, maxWidth: 320 },
});
