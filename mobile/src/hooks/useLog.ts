import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { reportError } from '../components/feedback/reportError';
import type { Places } from '../domain/places/places';
import type { Ledger } from '../domain/progress/ledger';
import type { Visit } from '../domain/visits/visit';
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
 * Every visit, newest first, or null until all are read. It stands still while the screen is out of
 * sight or doesn't want it, so that a save elsewhere never pays for this screen's sums.
 */
export function useHistory(isWanted = true): readonly Visit[] | null {
  const { log } = useStores();
  const isLive = useIsFocused() && isWanted;
  const lastSeen = useRef<readonly Visit[] | null>(null);
  const history = useStore(log, state =>
    isLive && state.isComplete ? log.history() : lastSeen.current,
  );
  useEffect(() => {
    lastSeen.current = history;
    if (isLive && !history) {
      log.loadAll().catch(reportError);
    }
  }, [log, history, isLive]);
  return history;
}
