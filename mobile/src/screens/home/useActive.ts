import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ParkTally } from '../../domain/progress/ledger';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';

/**
 * One part of the active visit, or null when there is none. A save renders only the components
 * whose part it changed.
 */
export function useActive<T>(select: (visit: Visit, park: ParkTally) => T): T | null {
  return useStore(
    useStores().log,
    useShallow(({ active, ledger }) => active && select(active, ledger.parks[active.parkId])),
  );
}
