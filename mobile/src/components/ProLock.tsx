import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsPro } from '../hooks/usePro';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Icon from './Icon';
import Text from './Text';

interface ProLockProps {
  /** The padlock alone, where there is no room for the word. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Marks something that needs Pro. A Pro user sees nothing. */
export default function ProLock({ compact, style }: ProLockProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  return useIsPro() ? null : (
    <View
      accessible
      role="img"
      aria-label={t('pro.lock')}
      style={[styles.mark, !compact && styles.wide, { backgroundColor: palette.inverse }, style]}>
      <Icon name="lock" size={12} color="ground" />
      {!compact && (
        <Text variant="caption" color="ground" maxFontSizeMultiplier={1.3}>
          {t('pro.short')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 22,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.pill,
  },
  wide: { paddingLeft: 7, paddingRight: space.sm },
});
