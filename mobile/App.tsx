import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { providePaywall } from './src/components/feedback/paywall';
// Metro loads a module at its first use, which would be after the first `useTranslation`.
import './src/locales/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import CrashScreen from './src/screens/launch/CrashScreen';
import Launch from './src/screens/launch/Launch';
import { presentPaywall } from './src/screens/pro/presentPaywall';
import AccentProvider from './src/screens/profile/AccentProvider';
import type { Environment } from './src/store/stores';
import { surfaces } from './src/theme/palette';

providePaywall(presentPaywall);

export default function App(environment: Environment): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <Launch environment={environment}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AccentProvider>
              <RootNavigator />
            </AccentProvider>
          </ErrorBoundary>
        </Launch>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: surfaces.dark.ground },
});
