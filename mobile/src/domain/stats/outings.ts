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

export const NO_OUTINGS: OutingStats = {
  companions: [],
  visitsInCompany: 0,
  spending: { yen: 0, meals: 0 },
};

export function addOutings(before: OutingStats, newestFirst: readonly Visit[]): OutingStats {
  const companions = new Map(before.companions.map(entry => [entry.id, entry]));
  const spending = { ...before.spending };
  let { visitsInCompany } = before;
  for (let place = newestFirst.length - 1; place >= 0; place--) {
    const { companions: names, entryAt, meals } = newestFirst[place];
    visitsInCompany += names.length > 0 ? 1 : 0;
    names.forEach((id, index) => {
      if (names.indexOf(id) === index) {
        companions.set(id, { id, lastAt: entryAt, count: (companions.get(id)?.count ?? 0) + 1 });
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
