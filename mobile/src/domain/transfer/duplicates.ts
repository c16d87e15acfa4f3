import { negate } from 'es-toolkit';
import type { Visit } from '../visits/visit';
import { MINUTES_PER_DAY } from './cells';
import { listedTime } from './clock';
import type { ListedRide } from './rideList';

/** Rides of the list or the log, with how many of them have no counterpart yet. */
interface Tally extends Pick<ListedRide, 'attractionId' | 'time' | 'waitMin'> {
  left: number;
}

interface Round {
  listed(tally: Tally): boolean;
  logged(tally: Tally): boolean;
  keyOf(tally: Tally): string;
}

const hasWait = ({ waitMin }: Tally): boolean => waitMin !== null;
const hasNoWait = negate(hasWait);

/**
 * A vague row must never take the ride that a precise one names. So rows with a time go first, and
 * a logged ride with no wait, which fits any row, goes last.
 */
const ROUNDS = [true, false].flatMap(isTimed =>
  [
    [hasWait, hasWait],
    [hasNoWait, hasWait],
    [hasNoWait, hasNoWait],
    [hasWait, hasNoWait],
  ].map(([listed, logged]): Round => ({
    listed: tally => (tally.time !== null) === isTimed && listed(tally),
    logged,
    keyOf: ({ attractionId, time, waitMin }) =>
      `${attractionId} ${isTimed && (time ?? 0) % MINUTES_PER_DAY} ${listed === logged && waitMin}`,
  })),
);

function pairOff(listed: Tally[], logged: Tally[], round: Round): void {
  const waiting = listed.filter(tally => tally.left > 0 && round.listed(tally));
  const stacks = new Map<string, Tally[]>();
  for (let index = waiting.length > 0 ? logged.length - 1 : -1; index >= 0; index--) {
    const tally = logged[index];
    if (tally.left > 0 && round.logged(tally)) {
      const key = round.keyOf(tally);
      const stack = stacks.get(key) ?? [];
      stack.push(tally);
      stacks.set(key, stack);
    }
  }
  for (const tally of waiting) {
    const stack = stacks.get(round.keyOf(tally)) ?? [];
    while (tally.left > 0 && stack.length > 0) {
      const oldest = stack[stack.length - 1];
      const paired = Math.min(tally.left, oldest.left);
      tally.left -= paired;
      oldest.left -= paired;
      if (oldest.left === 0) {
        stack.pop();
      }
    }
  }
}

/**
 * What a list has of one day at one park that the log lacks. Two rides are the same when their
 * attraction agrees, and their time and wait do as far as they are given. Each logged ride answers
 * for one listed ride only, so identical rows stay separate rides and a raised count adds the rest.
 */
export function missingRides(rides: ListedRide[], visits: readonly Visit[]): ListedRide[] {
  if (visits.length === 0) {
    return rides;
  }
  const listed = rides.map(({ attractionId, time, waitMin, count }) => ({
    attractionId,
    time,
    waitMin,
    left: count,
  }));
  const logged = visits.flatMap(visit =>
    visit.rides.map(({ attractionId, at, waitMin, count }) => ({
      attractionId,
      time: listedTime(visit, at),
      waitMin,
      left: count,
    })),
  );
  ROUNDS.forEach(round => pairOff(listed, logged, round));
  return rides.flatMap((ride, index) =>
    listed[index].left > 0 ? { ...ride, count: listed[index].left } : [],
  );
}
