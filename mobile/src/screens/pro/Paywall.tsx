import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../components/feedback/useEntrance';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import Surface from '../../components/Surface';
import TearLine from '../../components/TearLine';
import Text from '../../components/Text';
import type { ProFeature } from '../../domain/pro/access';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsPro } from '../../hooks/usePro';
import { radius, space } from '../../theme/tokens';
import Benefits from './Benefits';
import PlanOffer from './PlanOffer';
import ProBadges from './ProBadges';
import ProMark from './ProMark';
import SmallPrint from './SmallPrint';

interface PaywallProps {
  /** What was locked. */
  feature?: ProFeature;
  onClose: () => void;
}

/** On a shorter phone the picture would push the price out of sight. */
const ROOM_FOR_ART = 840;

export default function Paywall({ feature, onClose }: PaywallProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isPro = useIsPro();
  const shown = useEntrance();
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.value) * height }],
  }));
  useBackButton(onClose);

  // However Pro arrives: bought, restored, or found by a check.
  useEffect(() => {
    if (isPro) {
      onClose();
    }
  }, [isPro, onClose]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      aria-label={t('pro.name')}
      style={[styles.fill, motion]}>
      <Screen>
        <View style={styles.bar}>
          <ProMark />
          <IconButton icon="close" kind="soft" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.sm }]}>
          <View style={styles.pitch}>
            {height >= ROOM_FOR_ART && <ProBadges />}
            <Text role="heading" variant="headline">
              {t(feature ? `pro.locked.${feature}` : 'pro.pitch')}
            </Text>
            <Benefits wanted={feature} />
          </View>
          <Surface tone="light" style={styles.ticket}>
            <PlanOffer />
            <TearLine notch={10} />
            <SmallPrint />
          </Surface>
        </ScrollView>
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.md },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.sm },
  ticket: { borderRadius: radius.sheet, paddingBottom: space.xs },
});
