import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { reportError } from '../components/feedback/reportError';
import type { Places } from '../domain/places/places';
import type { Ledger } from '../domain/progress/ledger';
import type { Visit } from '../domain/visits/visit';
import type { LogState } from '../store/log/logStore';
import { useStores } from './useStores';

export function usePlaces(): Places {
  return useStore(useStores().catalog, state => state.places);
}

/** Right from launch, and cheap. Prefer it to `useHistory` wherever it says enough. */
export function useLedger(): Ledger {
  return useStore(useStores().log, state => state.ledger);
}

export function useActiveVisit(): Visit | null {
  return useStore(useStores().log, state => state.active);
}

/** Undefined while the visit is being read, and once it is deleted. */
export function useVisit(id: string): Visit | undefined {
  const { log } = useStores();
  useEffect(() => {
    if (!log.visit(id)) {
      log.load([id]).catch(reportError);
    }
  }, [log, id]);
  return useStore(log, () => log.visit(id));
}

/**
 * Something from the log that stands still while the screen is out of sight, so that a save elsewhere
 * never pays for this screen's sums. Neither leaving nor an unchanged return renders anything.
 */
export function useLogInSight<T>(select: (state: LogState) => T): T {
  const { log } = useStores();
  const navigation = useNavigation();
  const seen = useRef<{ value: T }>(null);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [log.subscribe(notify), navigation.addListener('focus', notify)];
      return () => stops.forEach(stop => stop());
    },
    [log, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (!seen.current || navigation.isFocused()) {
      seen.current = { value: select(log.getState()) };
    }
    return seen.current.value;
  });
}

/** Every visit, newest first, or null until all are read. It stands still out of sight. */
export function useHistory(isWanted = true): readonly Visit[] | null {
  const { log } = useStores();
  useFocusEffect(
    useCallback(() => {
      if (isWanted) {
        log.loadAll().catch(reportError);
      }
    }, [log, isWanted]),
  );
  return useLogInSight(state => (isWanted && state.isComplete ? log.history() : null));
}
