import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import MapScreen from '../screens/map/MapScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import SearchScreen from '../screens/search/SearchScreen';
import StatsScreen from '../screens/stats/StatsScreen';
import PillTabBar from './PillTabBar';
import type { TabParams } from './params';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <PillTabBar {...props} />;

export default function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      {/* iOS discards a frozen tab's native views, and the map's camera with them. */}
      <Tabs.Screen name="Map" component={MapScreen} options={{ freezeOnBlur: false }} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
