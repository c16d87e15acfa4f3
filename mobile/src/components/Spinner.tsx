import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export default function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().secondary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.lg },
});
