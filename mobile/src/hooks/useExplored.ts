import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Explored } from '../domain/explore/filters';
import { visitCountsOf, type VisitCounts } from '../domain/explore/suggestions';
import { mergedId } from '../domain/places/merges';
import { useLedger, usePlaces } from './useLog';
import { useStores } from './useStores';

export function useExplored(): Explored {
  const places = usePlaces();
  const ledger = useLedger();
  const credits = useStore(useStores().credits);
  return useMemo(() => ({ places, ledger, credits }), [places, ledger, credits]);
}

/** Logging a ride leaves this alone, so it never redraws the map or the suggestions. */
export function useVisitCounts(): VisitCounts {
  return visitCountsOf(useStore(useStores().log, state => state.ledger.entries));
}

/** Follows an entry that is merged while its screen is open. */
export function useMergedId(id: string): string {
  return useStore(useStores().catalog.own, own => mergedId(id, own.merges));
}
