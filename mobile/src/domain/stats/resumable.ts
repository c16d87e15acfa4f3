import type { Visit } from '../visits/visit';

/** Adds later visits to a sum, which it leaves as it was. */
type Add<Sum> = (sum: Sum, newestFirst: readonly Visit[]) => Sum;

/**
 * A sum over the whole log that remembers all visits but the newest. Today's rides and a new
 * check-in are added to that, and only a change to an older visit counts everything again.
 */
export function resumable<Sum>(empty: Sum): (history: readonly Visit[], add: Add<Sum>) => Sum {
  const byFirstVisit = new WeakMap<Visit, { visits: readonly Visit[]; sum: Sum }>();

  return (history, add) => {
    const visits = history.slice(1);
    const first = visits.at(-1);
    if (!first) {
      return add(empty, history);
    }
    const known = byFirstVisit.get(first);
    const added = visits.length - (known?.visits.length ?? 0);
    let sum: Sum;
    if (known?.visits.every((visit, index) => visit === visits[added + index])) {
      sum = added === 0 ? known.sum : add(known.sum, visits.slice(0, added));
    } else {
      sum = add(empty, visits);
    }
    byFirstVisit.set(first, { visits, sum });
    return add(sum, history.slice(0, 1));
  };
}
