import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import { countCoasterCredits, type Credits } from '../progress/credits';
import { EMPTY_LEDGER } from '../progress/ledger';
import { compareText } from '../text';
import type { LocalDate } from '../time';
import type { Visit } from '../visits/visit';
import { resumable } from './resumable';
import type { WholeLog } from './stats';

/** The log's `number`th park, coaster or ride. */
export interface Step {
  kind: 'park' | 'coaster' | 'ride';
  number: number;
  /** The park's id, or the attraction's. */
  id: string;
  visitId: string;
  date: LocalDate;
}

/** 100, 500, 1,000, 2,500, 5,000, and then every 5,000. */
function nextRoundRide(after: number): number {
  return (
    [100, 500, 1000, 2500].find(round => round > after) ?? (Math.floor(after / 5000) + 1) * 5000
  );
}

export function isMilestone({ number }: Step): boolean {
  return number === 1 || number === 10 || number === 25 || number % 50 === 0;
}

/** The steps so far, and the count that each kind has reached. */
interface Journey {
  steps: readonly Step[];
  parks: number;
  coasters: number;
  total: number;
}

function addSteps(before: Journey, newestFirst: readonly Visit[], log: WholeLog): Journey {
  const { ledger, credits, places } = log;
  const steps = [...before.steps];
  const reached = new Set(steps.filter(({ kind }) => kind !== 'ride').map(({ id }) => id));
  /** For each of these visits' parks, its coasters whose first ride is still to come. */
  const awaitedAt = new Map<string, Set<string>>();
  const isAwaited = (id: string): boolean =>
    places.attraction(id).genre === 'coaster' && !(id in credits) && !reached.has(id);
  let { parks, coasters, total } = before;
  let round = nextRoundRide(total);

  for (const { id: visitId, parkId, date, rides } of [...newestFirst].reverse()) {
    let awaited = awaitedAt.get(parkId);
    if (!awaited) {
      awaited = new Set(Object.keys(ledger.parks[parkId]?.attractions ?? {}).filter(isAwaited));
      awaitedAt.set(parkId, awaited);
      if (!reached.has(parkId)) {
        steps.push({ kind: 'park', number: ++parks, id: parkId, visitId, date });
      }
    }
    const mayHaveFirst = awaited.size > 0;
    let hasFirst = false;
    let totalAfter = total;
    for (let index = rides.length - 1; index >= 0; index--) {
      totalAfter += rides[index].count;
      hasFirst ||= mayHaveFirst && awaited.has(rides[index].attractionId);
    }
    // The order of the rides matters in few visits, and only those pay for sorting.
    if (hasFirst || totalAfter >= round) {
      const inOrder = [...rides].sort((a, b) => compareText(a.at, b.at));
      for (const { attractionId: id, count } of inOrder) {
        if (awaited.delete(id)) {
          steps.push({ kind: 'coaster', number: ++coasters, id, visitId, date });
        }
        total += count;
        if (total >= round) {
          steps.push({ kind: 'ride', number: round, id, visitId, date });
          round = nextRoundRide(round);
        }
      }
    }
    total = totalAfter;
  }
  return { steps, parks, coasters, total };
}

const journeyWith = memoByIdentity((places: Places) =>
  memoByIdentity((credits: Credits) => {
    const coasters = countCoasterCredits(EMPTY_LEDGER, credits, places);
    return resumable<Journey>({ steps: [], parks: 0, coasters, total: 0 });
  }),
);

/**
 * Each first visit to a park, each first ride on a coaster and each round-numbered ride, oldest
 * first. Coasters marked "ridden before" take the first numbers, and are never new.
 */
export function stepsOf(log: WholeLog): readonly Step[] {
  const journeyOf = journeyWith(log.places)(log.credits);
  return journeyOf(log.history, (before, visits) => addSteps(before, visits, log)).steps;
}
