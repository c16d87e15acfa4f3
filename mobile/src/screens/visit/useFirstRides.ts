import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { firstRidesOf } from '../../domain/progress/firstRides';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';

/** None are marked until the later visits to the park have been read. Today's visit has none. */
export function useFirstRides(visit: Visit): Set<string> {
  const { log, credits: creditStore } = useStores();
  const credits = useStore(creditStore);
  return useStore(
    log,
    useShallow(({ ledger }) => firstRidesOf(visit, ledger, credits, log.visit)),
  );
}
