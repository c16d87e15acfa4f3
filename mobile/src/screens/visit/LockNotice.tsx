import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { openPaywall } from '../../components/feedback/paywall';
import ProLock from '../../components/ProLock';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { ProFeature } from '../../domain/pro/access';
import { useIsPro } from '../../hooks/usePro';
import { size, space } from '../../theme/tokens';

interface LockNoticeProps {
  /** Null when nothing is locked. */
  feature: ProFeature | null;
  style?: StyleProp<ViewStyle>;
}

/** Tells a free user what is locked, before they try it. */
export default function LockNotice({ feature, style }: LockNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return useIsPro() || !feature ? null : (
    <Touchable onPress={() => openPaywall(feature)} style={[styles.notice, style]}>
      <ProLock compact />
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t(`pro.locked.${feature}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
  },
  text: { flexShrink: 1 },
});
