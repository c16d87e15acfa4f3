import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import { space } from '../../theme/tokens';

interface FailureScreenProps {
  title: string;
  hint: string;
  onRetry: () => void;
}

export default function FailureScreen({ title, hint, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View role="alert" style={styles.centre}>
        <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
          <Button compact label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', paddingHorizontal: space.gutter },
});
