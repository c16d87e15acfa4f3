import ParkPickerScreen from '../../screens/checkIn/ParkPickerScreen';
import HistoryScreen from '../../screens/history/HistoryScreen';
import MealFormScreen from '../../screens/meal/MealFormScreen';
import NoteFormScreen from '../../screens/note/NoteFormScreen';
import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';
import RideFormScreen from '../../screens/ride/RideFormScreen';
import VisitDetailScreen from '../../screens/visit/VisitDetailScreen';
import { FADING, RISING, Stack } from '../stack';

export type LogParams = {
  ParkPicker: undefined;
  History: undefined;
  VisitDetail: { visitId: string };
  /** Without a record's id, a form adds one. */
  RideForm: { visitId: string; rideId?: string; attractionId?: string };
  MealForm: { visitId: string; mealId?: string };
  NoteForm: { visitId: string; noteId?: string };
  PhotoViewer: { visitId: string; photoId: string };
};

export const logRoutes = (
  <>
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADING} />
    <Stack.Group screenOptions={RISING}>
      <Stack.Screen name="ParkPicker" component={ParkPickerScreen} />
      <Stack.Screen name="RideForm" component={RideFormScreen} />
      <Stack.Screen name="MealForm" component={MealFormScreen} />
      <Stack.Screen name="NoteForm" component={NoteFormScreen} />
    </Stack.Group>
  </>
);
