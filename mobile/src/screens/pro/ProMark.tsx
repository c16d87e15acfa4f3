import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** The subscription's wordmark. */
export default function ProMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Text variant="heading">{t('common.appName')}</Text>
      <View style={[styles.plate, { backgroundColor: usePalette().accent }]}>
        <Text variant="section" color="ground" maxFontSizeMultiplier={1.2}>
          {t('pro.short')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  plate: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.tag },
});
