import { countCoasterCredits } from '../progress/credits';
import { EMPTY_LEDGER } from '../progress/ledger';
import { compareText } from '../text';
import type { LocalDate } from '../time';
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

/**
 * Each first visit to a park, each first ride on a coaster and each round-numbered ride, oldest
 * first. Coasters marked "ridden before" take the first numbers, and are never new.
 */
export function stepsOf({ history, ledger, credits, places }: WholeLog): Step[] {
  const steps: Step[] = [];
  /** For each park reached so far, its coasters whose first ride is still to come. */
  const awaitedAt = new Map<string, Set<string>>();
  const isAwaited = (id: string): boolean =>
    !(id in credits) && places.attraction(id).genre === 'coaster';
  let coasters = countCoasterCredits(EMPTY_LEDGER, credits, places);
  let total = 0;
  let round = nextRoundRide(0);

  for (const { id: visitId, parkId, date, rides } of [...history].reverse()) {
    let awaited = awaitedAt.get(parkId);
    if (!awaited) {
      awaited = new Set(Object.keys(ledger.parks[parkId]?.attractions ?? {}).filter(isAwaited));
      awaitedAt.set(parkId, awaited);
      steps.push({ kind: 'park', number: awaitedAt.size, id: parkId, visitId, date });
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
  return steps;
}
