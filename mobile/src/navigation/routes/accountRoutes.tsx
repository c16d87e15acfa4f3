import SignInScreen from '../../screens/account/SignInScreen';
import DailyPhotosScreen from '../../screens/community/DailyPhotosScreen';
import SharedPhotosScreen from '../../screens/community/SharedPhotosScreen';
import { FADING, Stack } from '../stack';

export type AccountParams = {
  SignIn: undefined;
  DailyPhotos: { photoKey: string };
  SharedPhotos: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={FADING} />
    <Stack.Screen name="DailyPhotos" component={DailyPhotosScreen} options={FADING} />
    <Stack.Screen name="SharedPhotos" component={SharedPhotosScreen} />
  </>
);
