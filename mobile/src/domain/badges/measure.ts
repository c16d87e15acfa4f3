import type { Catalog } from '@hanken/contract';
import { groupBy, mapValues } from 'es-toolkit';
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

export const COUNTERS: Record<ConditionType, (standing: Standing) => number> = {
  visitCount: ({ ledger }) => totalsOf(ledger).parkDays,
  rideCount: ({ ledger }) => totalsOf(ledger).rides,
  parkCount: ({ ledger }) => totalsOf(ledger).parks,
  coasterCount: ({ ledger, credits, places }) => countCoasterCredits(ledger, credits, places),
  regionComplete: ({ ledger, catalog }) =>
    openParksByPrefecture(catalog).filter(parks => parks.every(({ id }) => id in ledger.parks))
      .length,
};

export function measure(standing: Standing): Counts {
  return mapValues(COUNTERS, count => count(standing));
}
