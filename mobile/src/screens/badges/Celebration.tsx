import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOverlays } from '../../components/feedback/overlays';
import { useStores } from '../../hooks/useStores';
import CelebrationBanner from './CelebrationBanner';

/** Lies over a screen's title, where it covers no control. News waits until one is in sight. */
export default function Celebration(): ReactElement | null {
  const { badges } = useStores();
  const celebration = useStore(badges.celebration, state => state.current);
  const isFocused = useIsFocused();
  const isCovered = useOverlays(state => state.stack.length > 0);

  return celebration && isFocused && !isCovered ? (
    <View style={styles.place}>
      <CelebrationBanner
        key={celebration.level}
        {...celebration}
        onDone={badges.advanceCelebration}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  place: { position: 'absolute', inset: -4, justifyContent: 'center', pointerEvents: 'none' },
});
