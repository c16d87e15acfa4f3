import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import type { Ledger } from '../../domain/progress/ledger';
import { overviewOf, type Overview } from '../../domain/stats/overview';
import { ALL_TIME, type Period } from '../../domain/stats/period';
import { statsOf, type Stats, type WholeLog } from '../../domain/stats/stats';
import { useHistory, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** Like the history, the ledger stands still out of sight, so that no save pays for these sums. */
function useSummary(): Omit<WholeLog, 'history'> {
  const stores = useStores();
  const isFocused = useIsFocused();
  const lastSeen = useRef<Ledger>(stores.log.getState().ledger);
  const ledger = useStore(stores.log, state => (isFocused ? state.ledger : lastSeen.current));
  const credits = useStore(stores.credits);
  const places = usePlaces();
  useEffect(() => {
    lastSeen.current = ledger;
  }, [ledger]);
  return useMemo(() => ({ ledger, credits, places }), [ledger, credits, places]);
}

/** Null until every visit is read. */
export function useWholeLog(): WholeLog | null {
  const summary = useSummary();
  const history = useHistory();
  return useMemo(() => history && { ...summary, history }, [summary, history]);
}

interface PeriodStats {
  /** Of all time, whatever the period. */
  ledger: Ledger;
  /** For all time it is there before the visits are read. */
  overview: Overview | null;
  stats: Stats | null;
}

export function useStats(period: Period): PeriodStats {
  const { ledger, credits, places } = useSummary();
  const log = useWholeLog();
  return useMemo(() => {
    const stats = log && statsOf(log, period);
    const overview = stats ?? (period === ALL_TIME ? overviewOf(ledger, credits, places) : null);
    return { ledger, overview, stats };
  }, [log, ledger, credits, places, period]);
}
