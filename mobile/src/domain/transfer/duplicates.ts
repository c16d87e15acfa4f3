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

const any = (): boolean => true;
const hasNoWait = ({ waitMin }: Tally): boolean => waitMin === null;

/** The closest pairs go first, so that a vague row never takes the ride that a precise one names. */
const ROUNDS = [true, false].flatMap((isTimed): Round[] => {
  const listed = ({ time }: Tally): boolean => (time !== null) === isTimed;
  const keyOf = ({ attractionId, time }: Tally): string =>
    isTimed ? `${attractionId} ${(time ?? 0) % MINUTES_PER_DAY}` : attractionId;
  return [
    { listed, logged: any, keyOf: tally => `${keyOf(tally)} ${tally.waitMin}` },
    { listed, logged: hasNoWait, keyOf },
    { listed: tally => listed(tally) && hasNoWait(tally), logged: any, keyOf },
  ];
});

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
