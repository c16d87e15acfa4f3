import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { surfaces } from '../../theme/palette';
import { radius, space, spring } from '../../theme/tokens';
import FormScroll from '../forms/FormScroll';
import KeyboardRoom from '../forms/KeyboardRoom';
import SheetHeader from '../layout/SheetHeader';
import Surface from '../Surface';
import Backdrop from './Backdrop';
import { confirmDiscard } from './confirm';
import { useEntrance } from './useEntrance';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Something was typed and not saved, so dismissing asks first. */
  isDirty?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS = { distance: 100, velocity: 500 };

/** A white sheet, as tall as its content. Show it with `present`. */
export default function Sheet({
  title,
  onClose,
  isDirty,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const shown = useEntrance();
  const dragged = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.value) * height * 0.6 + dragged.value }],
  }));

  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: 10,
    onUpdate: event => dragged.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      dragged.set(withSpring(0, { ...spring, overshootClamping: true }));
      if (event.translationY > DISMISS.distance || event.velocityY > DISMISS.velocity) {
        void handleDismiss();
      }
    },
  });

  return (
    <>
      <Backdrop shown={shown} onDismiss={handleDismiss} />
      <KeyboardRoom>
        {isCramped => (
          <Animated.View style={[styles.shrink, !isCramped && styles.lowered, motion]}>
            <Surface
              tone="light"
              role="dialog"
              aria-modal
              onAccessibilityEscape={handleDismiss}
              aria-label={title}
              style={[styles.sheet, { paddingBottom: insets.bottom + (isCramped ? 0 : space.md) }]}>
              <GestureDetector gesture={drag}>
                <View collapsable={false} style={styles.grip}>
                  <View style={styles.handle} />
                  {!isCramped && <SheetHeader title={title} onClose={handleDismiss} />}
                </View>
              </GestureDetector>
              <FormScroll bounces={false} contentContainerStyle={styles.content}>
                {children}
              </FormScroll>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Surface>
          </Animated.View>
        )}
      </KeyboardRoom>
    </>
  );
}

const styles = StyleSheet.create({
  lowered: { marginTop: space.section },
  shrink: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  grip: { minHeight: space.lg },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: surfaces.light.border,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
