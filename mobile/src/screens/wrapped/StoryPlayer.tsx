import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import { widthWithin } from '../../domain/share/formats';
import type { Wrapped } from '../../domain/wrapped/wrapped';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';
import type { Motion } from '../share/poster/frame';
import PosterFrame from '../share/poster/PosterFrame';
import { PAGES } from './pages/pages';
import StoryPage from './StoryPage';
import StoryProgress from './StoryProgress';
import { useStory } from './useStory';

export default function StoryPlayer({ wrapped }: { wrapped: Wrapped }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { Pager } = useStores().device;
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const { period, pages } = wrapped;
  const { page, progress, isPaused, turnTo, setPaused, setHeld } = useStory(pages.length);
  const isLast = page === pages.length - 1;
  // Kept, so that a finger on the page draws no artwork again.
  const posters = useMemo(
    () =>
      wrapped.pages.map(name => {
        const Page = PAGES[name];
        return <Page key={name} wrapped={wrapped} showsNames />;
      }),
    [wrapped],
  );

  const handleShare = (): void => navigation.navigate('Share', { period, page: pages[page] });

  function motionOf(index: number): Motion {
    if (isMotionReduced || index < page) {
      return 'still';
    }
    return index === page ? 'playing' : 'waiting';
  }

  return (
    <Screen>
      <StoryProgress page={page} progress={progress} total={pages.length} />
      <View
        style={styles.fill}
        onLayout={event => setWidth(widthWithin(event.nativeEvent.layout, 'story'))}>
        <Pager page={page} onPageChange={turnTo}>
          {pages.map((name, index) => (
            <StoryPage
              key={name}
              onHold={setHeld}
              onBack={() => turnTo(page - 1)}
              onForward={isLast ? handleShare : () => turnTo(page + 1)}>
              {width > 0 && Math.abs(index - page) <= 1 && (
                <PosterFrame
                  format="story"
                  width={width}
                  cornerRadius={radius.sheet}
                  motion={motionOf(index)}>
                  {posters[index]}
                </PosterFrame>
              )}
            </StoryPage>
          ))}
        </Pager>
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <IconButton icon="close" kind="soft" label={t('common.close')} onPress={useGoBack()} />
        <Button
          compact
          icon="share-variant"
          kind={isLast ? 'primary' : 'plain'}
          label={t('common.share')}
          onPress={handleShare}
          style={styles.fill}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          kind="soft"
          label={t(isPaused ? 'wrapped.play' : 'wrapped.pause')}
          onPress={() => setPaused(!isPaused)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
