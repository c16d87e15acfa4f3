import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { surfaces } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import type { Story } from './useStory';

interface StoryProgressProps extends Pick<Story, 'page' | 'progress'> {
  total: number;
}

export default function StoryProgress({ page, progress, total }: StoryProgressProps): ReactElement {
  const { t } = useTranslation();
  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.value }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('wrapped.position', { number: page + 1, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={page + 1}
      style={styles.bars}>
      {range(total).map(index => (
        <View key={index} style={styles.track}>
          {index < page && <View style={styles.fill} />}
          {index === page && <Animated.View style={[styles.fill, filling]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: surfaces.light.secondary,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: surfaces.dark.text },
});
