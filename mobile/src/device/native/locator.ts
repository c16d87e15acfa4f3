import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { LocateResult, Locator } from '../locator';

// With an approximate permission, asking for high accuracy fails outright.
const OPTIONS = { enableHighAccuracy: false, timeout: 10_000, maximumAge: 10 * 60_000 };
const DEADLINE_MS = OPTIONS.timeout + 2_000;

function currentPosition(): Promise<LocateResult> {
  return new Promise(resolve => {
    // Android calls neither callback when the permission is withdrawn during the request.
    const deadline = setTimeout(() => resolve({ status: 'noFix' }), DEADLINE_MS);
    Geolocation.getCurrentPosition(
      ({ coords }) => {
        clearTimeout(deadline);
        resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } });
      },
      error => {
        clearTimeout(deadline);
        if (error.code === error.TIMEOUT && AppState.currentState === 'inactive') {
          // iOS counts the time that its permission prompt is up, and the user is still reading.
          resolve(currentPosition());
        } else {
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'refused' : 'noFix' });
        }
      },
      OPTIONS,
    );
  });
}

export function createLocator(): Locator {
  // On Android the library would ask for the precise position too, which Nearby doesn't need.
  const asksItself = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: asksItself,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async locate() {
      if (asksItself) {
        const answer = await PermissionsAndroid.request(
          'android.permission.ACCESS_COARSE_LOCATION',
        ).catch(() => 'denied');
        if (answer !== 'granted') {
          return { status: 'refused' };
        }
      }
      return currentPosition();
    },
  };
}
