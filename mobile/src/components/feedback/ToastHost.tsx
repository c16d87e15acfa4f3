import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { surfaces } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useTabBarLayout } from '../layout/useTabBarLayout';
import Text from '../Text';
import { useOverlays } from './overlays';
import { hideToast, useToasts, type Toast } from './toast';
import { useEntrance } from './useEntrance';

const BRIEF_MS = 3000;
const LONG_MS = 6000;
/** Clears a screen's Back button and a form's Close. */
const BELOW_HEADER = 84;

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { message, isError, action } = toast;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const shown = useEntrance();
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.value) * (isError ? -24 : 24) }],
  }));

  useEffect(() => {
    const timer = setTimeout(
      () => hideToast(toast),
      toast.isError || toast.action ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  async function handleAction(): Promise<void> {
    await action?.onPress();
    hideToast(toast);
  }

  // Undo sits under the thumb. An error goes to the top, where no keyboard can hide it.
  const place = isError
    ? [styles.error, { top: insets.top + BELOW_HEADER }]
    : { bottom: clearance };
  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, place, !action && !isError && styles.inert, motion]}>
      <View style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'text' : 'accent'}
        />
        <Text variant="label" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button compact label={action.label} onPress={handleAction} />}
      {isError && (
        <IconButton icon="close" label={t('common.dismiss')} onPress={() => hideToast(toast)} />
      )}
    </Animated.View>
  );
}

export default function ToastHost(): ReactElement {
  const { notice, error } = useToasts();
  // Its Undo would lie exactly over the overlay's own buttons.
  const isCovered = useOverlays(state => state.stack.length > 0);
  useEffect(() => {
    if (isCovered && notice?.action) {
      hideToast(notice);
    }
  }, [isCovered, notice]);
  return (
    <>{[notice, error].map(toast => toast && <ToastBar key={toast.message} toast={toast} />)}</>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.sheet + 4,
    backgroundColor: surfaces.dark.border,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  inert: { pointerEvents: 'none' },
  error: { backgroundColor: surfaces.light.danger, borderRadius: radius.card },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
