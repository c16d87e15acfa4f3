import type { Visit } from '../visits/visit';
import { byCount, type Counted } from './ranking';

/** What the visits held besides rides. */
export interface OutingStats {
  /** Ranked by visits together. A companion's id is their name. */
  companions: Counted[];
  visitsInCompany: number;
  /** `meals` is how many meals have a price, and so are in the sum. */
  spending: { yen: number; meals: number };
}

export function outingStatsOf(newestFirst: readonly Visit[]): OutingStats {
  const companions = new Map<string, Counted>();
  const spending = { yen: 0, meals: 0 };
  let visitsInCompany = 0;
  for (const { companions: names, entryAt, meals } of newestFirst) {
    visitsInCompany += names.length > 0 ? 1 : 0;
    names.forEach((id, index) => {
      const known = companions.get(id);
      if (!known) {
        companions.set(id, { id, lastAt: entryAt, count: 1 });
      } else if (names.indexOf(id) === index) {
        known.count += 1;
      }
    });
    meals.forEach(({ priceYen }) => {
      if (priceYen !== null) {
        spending.yen += priceYen;
        spending.meals += 1;
      }
    });
  }
  return { companions: [...companions.values()].sort(byCount), visitsInCompany, spending };
}
