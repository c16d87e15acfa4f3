import { useEffect, useState } from 'react';
import type { Plan } from '../../domain/pro/plans';
import { useStores } from '../../hooks/useStores';

type Outcome = { plans: Plan[] } | { error: unknown };

/** The store's plans. The outcome is null while they are being fetched. */
export function usePlans(): { outcome: Outcome | null; retry: () => void } {
  const { pro } = useStores();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  useEffect(() => {
    if (!outcome) {
      pro.getPlans().then(
        plans => setOutcome({ plans }),
        error => setOutcome({ error }),
      );
    }
  }, [pro, outcome]);
  return { outcome, retry: () => setOutcome(null) };
}
