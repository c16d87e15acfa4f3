import ExportScreen from '../../screens/transfer/ExportScreen';
import ImportScreen from '../../screens/transfer/ImportScreen';
import { Stack } from '../stack';

export type TransferParams = {
  Export: undefined;
  Import: undefined;
};

export const transferRoutes = (
  <>
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </>
);
