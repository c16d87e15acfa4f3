import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import PillTabBar from './PillTabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <PillTabBar {...props} />;

export default function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
