import type { Places } from '../places/places';
import { countCoasterCredits, type Credits } from '../progress/credits';
import { EMPTY_LEDGER } from '../progress/ledger';
import { compareText } from '../text';
import type { LocalDate } from '../time';
import type { Visit } from '../visits/visit';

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
export function stepsOf(newestFirst: readonly Visit[], credits: Credits, places: Places): Step[] {
  const steps: Step[] = [];
  const parks = new Set<string>();
  const ridden = new Set(Object.keys(credits));
  let coasters = countCoasterCredits(EMPTY_LEDGER, credits, places);
  let total = 0;
  let round = nextRoundRide(0);

  for (const { id: visitId, parkId, date, rides } of [...newestFirst].reverse()) {
    if (!parks.has(parkId)) {
      steps.push({ kind: 'park', number: parks.add(parkId).size, id: parkId, visitId, date });
    }
    let totalAfter = total;
    let hasFirst = false;
    for (let index = rides.length - 1; index >= 0; index--) {
      const { count, attractionId } = rides[index];
      totalAfter += count;
      hasFirst ||= !ridden.has(attractionId);
    }
    // The order of the rides matters in few visits, and only those pay for sorting.
    if (hasFirst || totalAfter >= round) {
      for (const { attractionId: id, count } of [...rides].sort((a, b) =>
        compareText(a.at, b.at),
      )) {
        if (!ridden.has(id) && places.attraction(id).genre === 'coaster') {
          steps.push({ kind: 'coaster', number: ++coasters, id, visitId, date });
        }
        ridden.add(id);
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
