import type { Places } from '../places/places';
import type { Credits } from '../progress/credits';
import { ledgerOf, type Ledger } from '../progress/ledger';
import type { Visit } from '../visits/visit';
import { isMilestone, stepsOf, type Step } from './firsts';
import { addOutings, NO_OUTINGS, type OutingStats } from './outings';
import { overviewOf, type Overview } from './overview';
import { ALL_TIME, within, type Period } from './period';
import { resumable } from './resumable';
import { rideStatsOf, type RideStats } from './rides';
import { addRides, NO_RIDES } from './rideSums';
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

const NO_SUMS = { rides: NO_RIDES, outings: NO_OUTINGS };
type Sums = typeof NO_SUMS;

function addVisits({ rides, outings }: Sums, newestFirst: readonly Visit[]): Sums {
  return { rides: addRides(rides, newestFirst), outings: addOutings(outings, newestFirst) };
}

const sumsOfAllTime = resumable(NO_SUMS);

function overviewOfVisits(visits: readonly Visit[], places: Places): Overview {
  return overviewOf(ledgerOf(visits), NO_CREDITS, places);
}

function figuresFrom(overview: Overview, sums: Sums, places: Places): Figures {
  const rides = rideStatsOf(sums.rides);
  return { ...overview, ...rides, ...thrillsOf(rides.attractions, places), ...sums.outings };
}

export function figuresOf(newestFirst: readonly Visit[], places: Places): Figures {
  return figuresFrom(
    overviewOfVisits(newestFirst, places),
    addVisits(NO_SUMS, newestFirst),
    places,
  );
}

/** The part of a period's statistics that is shown first, and costs little. */
export function overviewIn(
  { history, ledger, credits, places }: WholeLog,
  period: Period,
): Overview {
  return period === ALL_TIME
    ? overviewOf(ledger, credits, places)
    : overviewOfVisits(within(period, history), places);
}

/** The one calculation behind Stats, Wrapped and the cards. */
export function statsOf(log: WholeLog, period: Period): Stats {
  const sums =
    period === ALL_TIME
      ? sumsOfAllTime(log.history, addVisits)
      : addVisits(NO_SUMS, within(period, log.history));
  const steps = within(period, stepsOf(log)).reverse();
  return {
    ...figuresFrom(overviewIn(log, period), sums, log.places),
    newParks: steps.filter(step => step.kind === 'park'),
    newCoasters: steps.filter(step => step.kind === 'coaster'),
    milestones: steps.filter(isMilestone),
  };
}
