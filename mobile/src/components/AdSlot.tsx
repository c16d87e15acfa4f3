import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOnline } from '../hooks/useOnline';
import { useStores } from '../hooks/useStores';
import { radius, size, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { openPaywall } from './feedback/paywall';
import Text from './Text';
import Touchable from './Touchable';

const BANNER_HEIGHT = 60;

/**
 * Put it last on its screen. It then moves nothing by appearing, and its height is fixed, so that
 * neither does the ad. It waits for billing's answer, or a subscriber who reinstalled would see it.
 */
function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const { card } = usePalette();
  const { pro, AdBanner } = useStores();
  const isSurelyFree = useStore(pro, state => state.isChecked && !state.isPro);
  const isOnline = useOnline();

  return AdBanner && isSurelyFree && isOnline ? (
    <View role="complementary" aria-label={t('ads.label')}>
      <View style={styles.header}>
        <Text variant="section" color="secondary">
          {t('ads.label')}
        </Text>
        <Touchable onPress={() => openPaywall('noAds')} style={styles.remove}>
          <Text variant="label" color="secondary">
            {t('ads.remove')}
          </Text>
        </Touchable>
      </View>
      <View style={[styles.banner, { backgroundColor: card }]}>
        <AdBanner />
      </View>
    </View>
  ) : null;
}

export default memo(AdSlot);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  remove: { minHeight: size.touch, justifyContent: 'center' },
  banner: { height: BANNER_HEIGHT, borderRadius: radius.tag, overflow: 'hidden' },
});
