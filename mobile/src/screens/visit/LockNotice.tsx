import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProLock from '../../components/ProLock';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

export default function LockNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <ProLock compact />
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t('pro.locked.history')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 2,
  },
  text: { flexShrink: 1 },
});
