import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './routes/accountRoutes';
import type { BackupParams } from './routes/backupRoutes';
import type { ExploreParams } from './routes/exploreRoutes';
import type { LogParams } from './routes/logRoutes';
import type { ProParams } from './routes/proRoutes';
import type { StatsParams } from './routes/statsRoutes';
import type { TransferParams } from './routes/transferRoutes';
import type { WrappedParams } from './routes/wrappedRoutes';

export type TabParams = {
  Home: undefined;
  Search: undefined;
  Map: undefined;
  Stats: undefined;
  Profile: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & LogParams &
  AccountParams &
  ProParams &
  ExploreParams &
  StatsParams &
  WrappedParams &
  BackupParams &
  TransferParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
