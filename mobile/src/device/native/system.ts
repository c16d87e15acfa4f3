import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { BackButton, Connectivity, Lifecycle, Locale } from '../system';

type Listener = (value: boolean) => void;

function changesOnly(listener: Listener, initial?: boolean): Listener {
  let last = initial;
  return value => {
    if (value !== last) {
      last = value;
      listener(value);
    }
  };
}

export function createConnectivity(): Connectivity {
  // Left on, iOS polls a Google address every minute. Configuring drops listeners, so it goes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const report = changesOnly(listener);
      // With polling off, `isInternetReachable` is always false on iOS.
      return NetInfo.addEventListener(state => report(state.isConnected !== false));
    },
  };
}

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    // iOS's app switcher makes the app inactive, and may end it with no further event.
    const report = changesOnly(listener, AppState.currentState === 'active');
    const subscription = AppState.addEventListener('change', state => report(state === 'active'));
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};

export const locale: Locale = {
  languages: () => getLocales().map(({ languageCode }) => languageCode),
  timeZone: getTimeZone,
};
