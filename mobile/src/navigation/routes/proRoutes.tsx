import PastVisitScreen from '../../screens/pastVisit/PastVisitScreen';
import { RISING, Stack } from '../stack';

export type ProParams = {
  PastVisitForm: { parkId?: string };
};

export const proRoutes = (
  <>
    <Stack.Screen name="PastVisitForm" component={PastVisitScreen} options={RISING} />
  </>
);
