import type { Locator } from '../../../mobile/src/device/locator';
import type {
  BackButton,
  Connectivity,
  Lifecycle,
  Locale,
  Unsubscribe,
} from '../../../mobile/src/device/system';
import { PLACES, surroundings } from '../surroundings';

const FIX_TIMEOUT_MS = 10_000;

function listen(target: EventTarget, type: string, listener: () => void): Unsubscribe {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reported: boolean | undefined;
    function report(): void {
      const online = navigator.onLine && !surroundings.getState().offline;
      if (online !== reported) {
        reported = online;
        listener(online);
      }
    }
    const stops = [
      listen(window, 'online', report),
      listen(window, 'offline', report),
      surroundings.subscribe(report),
    ];
    report();
    return () => stops.forEach(stop => stop());
  },
};

export const lifecycle: Lifecycle = {
  subscribe: listener => listen(document, 'visibilitychange', () => listener(!document.hidden)),
};

/** Escape is the Back button. */
export function createBackButton(): BackButton {
  const handlers = new Set<() => boolean>();
  // An open Modal stops this event short of the window, just as it takes Back on Android.
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...handlers].reverse().some(handler => handler());
    }
  });
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export function createLocale(language?: string): Locale {
  return {
    languages: () => (language ? [language] : navigator.languages.map(tag => tag.split('-')[0])),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export const locator: Locator = {
  locate: async () =>
    PLACES[surroundings.getState().place] ??
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
        error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'refused' : 'noFix' }),
        { timeout: FIX_TIMEOUT_MS },
      ),
    ),
};
