import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOverlays } from '../../components/feedback/overlays';
import { useStores } from '../../hooks/useStores';
import { rootNavigation } from '../../navigation/stack';
import CelebrationBanner from './CelebrationBanner';

/** The part of a screen's header that holds no control. On any other screen a celebration waits. */
const ROOM: Partial<Record<string, { top: number; left: number; right: number }>> = {
  Home: { top: 20, left: 16, right: 136 },
  Profile: { top: 20, left: 16, right: 116 },
  VisitDetail: { top: 4, left: 56, right: 104 },
};

const followRoute = (onChange: () => void): (() => void) =>
  rootNavigation.addListener('state', onChange);
const currentRoute = (): string =>
  (rootNavigation.isReady() && rootNavigation.getCurrentRoute()?.name) || '';

export default function CelebrationHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { badges } = useStores();
  const celebration = useStore(badges.celebration, state => state.current);
  const room = ROOM[useSyncExternalStore(followRoute, currentRoute)];
  const isCovered = useOverlays(state => state.stack.length > 0);

  return celebration && room && !isCovered ? (
    <View style={[styles.room, room, { marginTop: insets.top }]}>
      <CelebrationBanner
        key={celebration.level}
        {...celebration}
        onDone={badges.advanceCelebration}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  room: { position: 'absolute', pointerEvents: 'none' },
});
