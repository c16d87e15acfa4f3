// @react-native-community/geolocation, for a user who allows only an approximate position.
import { phone } from './phone';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

export const setRNConfiguration = jest.fn();

function getCurrentPosition(
  found: (position: object) => void,
  failed: (error: object) => void,
  { enableHighAccuracy = false, timeout = 600_000 } = {},
) {
  const outcome = phone.location.shift();
  if (enableHighAccuracy) {
    failed({ ...CODES, code: CODES.POSITION_UNAVAILABLE });
  } else if (outcome === 'fix') {
    found({ coords: { latitude: 35.487, longitude: 138.78, accuracy: 2000 } });
  } else if (outcome === 'denied') {
    failed({ ...CODES, code: CODES.PERMISSION_DENIED });
  } else if (outcome === 'timeout') {
    setTimeout(() => failed({ ...CODES, code: CODES.TIMEOUT }), timeout);
  }
}

export default { setRNConfiguration, getCurrentPosition };
