import { useEffect, useMemo, useState } from 'react';
import type { LocateResult } from '../../device/locator';
import { nearbyParks, type NearbyPark } from '../../domain/places/nearby';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

export interface Nearby {
  status: 'locating' | 'refused' | 'noFix' | 'noneInRange' | 'found';
  parks: NearbyPark[];
  retry: () => void;
}

/** The position lives only in this hook's state: it is never stored, logged or sent. */
export function useNearby(): Nearby {
  const { locator } = useStores().device;
  const places = usePlaces();
  const [result, setResult] = useState<LocateResult | null>(null);

  useEffect(() => {
    if (!result) {
      void locator.locate().then(setResult);
    }
  }, [locator, result]);

  const parks = useMemo(
    () => (result?.status === 'found' ? nearbyParks(places.parks, result.position) : []),
    [places, result],
  );
  const status = result?.status ?? 'locating';
  return {
    status: status === 'found' && parks.length === 0 ? 'noneInRange' : status,
    parks,
    retry: () => setResult(null),
  };
}
