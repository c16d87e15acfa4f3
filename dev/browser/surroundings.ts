import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocateResult } from '../../mobile/src/device/locator';

export const PLACES: Record<string, LocateResult> = {
  Maihama: { status: 'found', position: { lat: 35.636, lng: 139.884 } },
  Fujiyoshida: { status: 'found', position: { lat: 35.487, lng: 138.78 } },
  Osaka: { status: 'found', position: { lat: 34.668, lng: 135.439 } },
  Anaheim: { status: 'found', position: { lat: 33.809, lng: -117.919 } },
  'Far from any park': { status: 'found', position: { lat: 27.094, lng: 142.192 } },
  'No fix': { status: 'noFix' },
  'Permission refused': { status: 'refused' },
};

interface Surroundings {
  offline: boolean;
  /** A key of `PLACES`, or empty to ask the browser. */
  place: string;
}

/** What the panel changes while the app runs. It reaches the frame through the tab's storage. */
export const surroundings = createStore<Surroundings>()(
  persist((): Surroundings => ({ offline: false, place: '' }), {
    name: 'hanken.surroundings',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

window.addEventListener('storage', () => void surroundings.persist.rehydrate());
