import { noop } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

interface StoryPageProps {
  onBack: () => void;
  onForward: () => void;
  onHold: (held: boolean) => void;
  children: ReactNode;
}

const HOLD_MS = 300;

/** A tap on its left third goes back, and one elsewhere goes on. Letting go of a hold does neither. */
export default function StoryPage({
  onBack,
  onForward,
  onHold,
  children,
}: StoryPageProps): ReactElement {
  const { t } = useTranslation();
  const holding = {
    delayLongPress: HOLD_MS,
    onLongPress: noop,
    onPressIn: () => onHold(true),
    onPressOut: () => onHold(false),
  };
  return (
    <View style={styles.page}>
      <View accessible>{children}</View>
      <Pressable
        {...holding}
        role="button"
        aria-label={t('wrapped.previous')}
        onPress={onBack}
        style={[styles.zone, styles.back]}
      />
      <Pressable
        {...holding}
        role="button"
        aria-label={t('wrapped.next')}
        onPress={onForward}
        style={[styles.zone, styles.forward]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  zone: { position: 'absolute', top: 0, bottom: 0 },
  back: { left: 0, width: '33%' },
  forward: { right: 0, width: '67%' },
});
