import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';

/** How far the tab bar floats above the bottom edge, and how much content must leave for it. */
export function useTabBarLayout(): { bottom: number; clearance: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom + space.xs, space.gutter);
  return { bottom, clearance: bottom + size.tabBar + space.md };
}
