import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import type { Celebration } from '../../store/pro/badgesStore';
import { radius, space, spring } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import BadgeArt from './BadgeArt';
import Sparks from './Sparks';

interface CelebrationBannerProps extends Celebration {
  onDone: () => void;
}

const SHOWN_MS = 2600;
const ART = 42;

/** Shows a new level if there is one, and otherwise the new badges. */
export default function CelebrationBanner({
  level,
  badges,
  onDone,
}: CelebrationBannerProps): ReactElement {
  const { t } = useTranslation();
  const { accent, card } = usePalette();
  const isStill = useReducedMotion();
  const scale = useSharedValue(isStill ? 1 : 0.6);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const badge = badges[badges.length - 1];
  const caption = level
    ? t('celebration.levelUp')
    : t('celebration.badges', { count: badges.length });
  const title = level ? t('celebration.level', { level }) : t(`badges.titles.${badge.id}`);
  const spoken = `${caption}: ${title}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    scale.set(withSpring(1, { ...spring, damping: 12 }));
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [spoken, scale, onDone]);

  return (
    <View
      aria-hidden
      testID="celebration"
      style={[styles.banner, { backgroundColor: card, borderColor: accent }]}>
      <Animated.View style={[styles.art, level !== null && { backgroundColor: accent }, pop]}>
        {!isStill && <Sparks />}
        {level ? (
          <Icon name="chevron-double-up" size={30} color="ground" />
        ) : (
          <BadgeArt badge={badge} isEarned size={ART} />
        )}
      </Animated.View>
      <View style={styles.texts}>
        <Text variant="caption" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  art: {
    width: ART,
    height: ART,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
