import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/tokens';
import Button from '../Button';
import Surface from '../Surface';
import Text from '../Text';
import Backdrop from './Backdrop';
import { useEntrance } from './useEntrance';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

/** Sits at the bottom of the screen, where a thumb can answer it. Show it with `confirm`. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shown = useEntrance();
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.value) * 320 }] }));
  const handleCancel = (): void => onAnswer(false);
  return (
    <>
      <Backdrop shown={shown} onDismiss={handleCancel} />
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.shrink, motion]}>
          <Surface
            tone="light"
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={handleCancel}
            style={styles.dialog}>
            <ScrollView bounces={false} contentContainerStyle={styles.texts}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="secondary">{message}</Text> : null}
            </ScrollView>
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={handleCancel} />
          </Surface>
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', padding: space.md, pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
  dialog: {
    flexShrink: 1,
    gap: space.xs,
    padding: space.gutter,
    paddingBottom: space.sm,
    borderRadius: radius.sheet,
  },
  texts: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.lg },
});
