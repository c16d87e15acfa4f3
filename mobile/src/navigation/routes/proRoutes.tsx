import AboutScreen from '../../screens/about/AboutScreen';
import LicencesScreen from '../../screens/about/LicencesScreen';
import BadgesScreen from '../../screens/badges/BadgesScreen';
import PastVisitScreen from '../../screens/pastVisit/PastVisitScreen';
import ThemeColorScreen from '../../screens/profile/ThemeColorScreen';
import { RISING, Stack } from '../stack';

export type ProParams = {
  PastVisitForm: { parkId?: string };
  ThemeColor: undefined;
  Badges: undefined;
  About: undefined;
  Licences: undefined;
};

export const proRoutes = (
  <>
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Group screenOptions={RISING}>
      <Stack.Screen name="PastVisitForm" component={PastVisitScreen} />
      <Stack.Screen name="ThemeColor" component={ThemeColorScreen} />
    </Stack.Group>
  </>
);
