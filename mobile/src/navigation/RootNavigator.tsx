import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import OverlayHost from '../components/feedback/OverlayHost';
import ToastHost from '../components/feedback/ToastHost';
import { useStores } from '../hooks/useStores';
import { surfaces } from '../theme/palette';
import { accountRoutes } from './routes/accountRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { exploreRoutes } from './routes/exploreRoutes';
import { logRoutes } from './routes/logRoutes';
import { proRoutes } from './routes/proRoutes';
import { statsRoutes } from './routes/statsRoutes';
import { transferRoutes } from './routes/transferRoutes';
import { wrappedRoutes } from './routes/wrappedRoutes';
import { rootNavigation, Stack } from './stack';
import TabNavigator from './TabNavigator';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: surfaces.dark.ground } };

export default function RootNavigator(): ReactElement {
  const first = useStores().isFirstLaunch() ? 'SignIn' : 'Tabs';
  return (
    <NavigationContainer ref={rootNavigation} theme={THEME} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {logRoutes}
          {accountRoutes}
          {proRoutes}
          {exploreRoutes}
          {statsRoutes}
          {wrappedRoutes}
          {backupRoutes}
          {transferRoutes}
        </Stack.Navigator>
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}
