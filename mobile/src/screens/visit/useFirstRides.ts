import { useMemo } from 'react';
import { useStore } from 'zustand';
import { firstRidesOf } from '../../domain/progress/firstRides';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';

/** None are marked until the later visits to the park have been read. Today's visit has none. */
export function useFirstRides(visit: Visit): Set<string> {
  const { log, credits: creditStore } = useStores();
  const state = useStore(log);
  const credits = useStore(creditStore);
  return useMemo(
    () => firstRidesOf(visit, state.ledger, credits, log.visit),
    [visit, state, credits, log],
  );
}
