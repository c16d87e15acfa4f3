import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { WholeLog } from '../../domain/stats/stats';
import { useHistory, useLogInSight, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** What is known from launch, before the visits are read. */
export function useSummary(): Omit<WholeLog, 'history'> {
  const ledger = useLogInSight(state => state.ledger);
  const credits = useStore(useStores().credits);
  const places = usePlaces();
  return useMemo(() => ({ ledger, credits, places }), [ledger, credits, places]);
}

/** Null until every visit is read. */
export function useWholeLog(): WholeLog | null {
  const summary = useSummary();
  const history = useHistory();
  return useMemo(() => history && { ...summary, history }, [summary, history]);
}
