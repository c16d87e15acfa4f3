import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Icon, { type IconName } from '../components/Icon';
import { useTabBarLayout } from '../components/layout/useTabBarLayout';
import Surface from '../components/Surface';
import Touchable from '../components/Touchable';
import { useIsKeyboardUp } from '../hooks/useIsKeyboardUp';
import { surfaces } from '../theme/palette';
import { radius, size, space, spring } from '../theme/tokens';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Search: 'magnify',
  Map: 'map',
  Stats: 'chart-bar',
  Profile: 'account',
};

const PADDING = 5;

export default function PillTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useTabBarLayout();
  const isKeyboardUp = useIsKeyboardUp();
  const slot = (useWindowDimensions().width - 2 * (space.gutter + PADDING)) / state.routes.length;
  const offset = state.index * slot;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, spring) }],
  }));

  function handlePress({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return isKeyboardUp ? null : (
    <Surface tone="light" role="tablist" style={[styles.bar, { bottom }]}>
      <Animated.View style={[styles.chip, { width: slot }, slide]} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isCurrent = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isCurrent}
            onPress={() => handlePress(route)}
            style={styles.tab}>
            <Icon name={ICONS[name]} color={isCurrent ? 'ground' : 'inverse'} />
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: PADDING,
    borderRadius: radius.pill,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
  },
  chip: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radius.pill,
    backgroundColor: surfaces.light.inverse,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
