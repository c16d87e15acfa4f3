import type { Catalog } from '@hanken/contract';
import { groupBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import { JAPAN, type Places } from '../places/places';
import { countCoasterCredits, type Credits } from '../progress/credits';
import type { Ledger } from '../progress/ledger';
import { totalsOf } from '../progress/totals';
import type { ConditionType } from './badges';

/** All that badges depend on. None of it needs the visits themselves. */
export interface Standing {
  ledger: Ledger;
  credits: Credits;
  catalog: Catalog;
  places: Places;
}

export type Counts = Record<ConditionType, number>;

/** A prefecture with no open park is left out: there is nothing in it to complete. */
const openParksByPrefecture = memoByIdentity(({ parks }: Catalog) =>
  Object.values(
    groupBy(
      parks.filter(park => park.country === JAPAN.country && !park.closed),
      park => park.region,
    ),
  ),
);

export function measure({ ledger, credits, catalog, places }: Standing): Counts {
  const totals = totalsOf(ledger);
  return {
    visitCount: totals.parkDays,
    rideCount: totals.rides,
    parkCount: totals.parks,
    coasterCount: countCoasterCredits(ledger, credits, places),
    regionComplete: openParksByPrefecture(catalog).filter(parks =>
      parks.every(({ id }) => id in ledger.parks),
    ).length,
  };
}
