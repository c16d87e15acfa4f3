import type { Period } from '../../domain/stats/period';
import type { PageName } from '../../domain/wrapped/wrapped';
import ShareScreen from '../../screens/share/ShareScreen';
import WrappedScreen from '../../screens/wrapped/WrappedScreen';
import { RISING, Stack } from '../stack';

export type WrappedParams = {
  /** Without a year or a month, the user chooses one. */
  Wrapped: { period?: Period };
  /** With a page, it opens on that page of the period's Wrapped. */
  Share: { visitId: string } | { period: Period; page?: PageName };
};

export const wrappedRoutes = (
  <Stack.Group screenOptions={RISING}>
    <Stack.Screen name="Wrapped" component={WrappedScreen} />
    <Stack.Screen name="Share" component={ShareScreen} />
  </Stack.Group>
);
