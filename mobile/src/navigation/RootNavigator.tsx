import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import OverlayHost from '../components/feedback/OverlayHost';
import ToastHost from '../components/feedback/ToastHost';
import ParkPickerScreen from '../screens/checkIn/ParkPickerScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import MealFormScreen from '../screens/meal/MealFormScreen';
import NoteFormScreen from '../screens/note/NoteFormScreen';
import PhotoViewerScreen from '../screens/photos/PhotoViewerScreen';
import RideFormScreen from '../screens/ride/RideFormScreen';
import VisitDetailScreen from '../screens/visit/VisitDetailScreen';
import { surfaces } from '../theme/palette';
import type { StackParams } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: surfaces.dark.ground } };

export default function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          </Stack.Group>
          {/* These only rise like modals: a native one would cover the dialogs and toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
            <Stack.Screen name="ParkPicker" component={ParkPickerScreen} />
            <Stack.Screen name="RideForm" component={RideFormScreen} />
            <Stack.Screen name="MealForm" component={MealFormScreen} />
            <Stack.Screen name="NoteForm" component={NoteFormScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}
