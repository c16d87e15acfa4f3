import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ParkPicker: undefined;
  History: undefined;
  VisitDetail: { visitId: string };
  /** Without a record's id, a form adds one. */
  RideForm: { visitId: string; rideId?: string };
  MealForm: { visitId: string; mealId?: string };
  NoteForm: { visitId: string; noteId?: string };
  PhotoViewer: { visitId: string; photoId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
