import type { Places } from '../places/places';
import type { Credits } from '../progress/credits';
import { ledgerOf, type Ledger } from '../progress/ledger';
import type { Visit } from '../visits/visit';
import { isMilestone, stepsOf, type Step } from './firsts';
import { outingStatsOf, type OutingStats } from './outings';
import { overviewOf, type Overview } from './overview';
import { ALL_TIME, within, type Period } from './period';
import { rideStatsOf, type RideStats } from './rides';
import { thrillsOf, type Thrills } from './thrills';

/** All that statistics are made from. */
export interface WholeLog {
  /** Every visit, newest first. */
  history: readonly Visit[];
  ledger: Ledger;
  credits: Credits;
  places: Places;
}

/** What some visits add up to. */
export type Figures = Overview & RideStats & Thrills & OutingStats;

/** A period's figures, and its place in the whole log. Each list has the newest first. */
export interface Stats extends Figures {
  newParks: Step[];
  newCoasters: Step[];
  milestones: Step[];
}

/** "Ridden before" has no date, so it is in no year, month or visit. */
const NO_CREDITS: Credits = {};

export function figuresOf(
  newestFirst: readonly Visit[],
  places: Places,
  overview = overviewOf(ledgerOf(newestFirst), NO_CREDITS, places),
): Figures {
  const rides = rideStatsOf(newestFirst);
  return {
    ...overview,
    ...rides,
    ...thrillsOf(rides.attractions, places),
    ...outingStatsOf(newestFirst),
  };
}

/** The one calculation behind Stats, Wrapped and the cards. */
export function statsOf(log: WholeLog, period: Period): Stats {
  const { history, ledger, credits, places } = log;
  const steps = within(period, stepsOf(log)).reverse();
  return {
    ...(period === ALL_TIME
      ? figuresOf(history, places, overviewOf(ledger, credits, places))
      : figuresOf(within(period, history), places)),
    newParks: steps.filter(step => step.kind === 'park'),
    newCoasters: steps.filter(step => step.kind === 'coaster'),
    milestones: steps.filter(isMilestone),
  };
}
