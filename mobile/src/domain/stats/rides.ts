import { sumBy } from 'es-toolkit';
import type { LocalDate } from '../time';
import { byCount, byRecency, type Counted, type Rankable } from './ranking';
import type { RideSums, Waits } from './rideSums';

export interface RideStats extends Pick<RideSums, 'waitsByHour' | 'seats'> {
  /** Ranked by rides. */
  attractions: (Counted & Waits)[];
  waited: Waits;
  /** Both ranked by average wait, and only where there is one. */
  waitsByPark: (Rankable & Waits)[];
  waitsByAttraction: (Rankable & Waits)[];
  longestWait: { minutes: number; attractionId: string; date: LocalDate } | null;
}

export function averageWait({ waits, minutes }: Waits): number {
  return minutes / waits;
}

function rankWaits(entries: (Rankable & Waits)[]): (Rankable & Waits)[] {
  return entries
    .filter(entry => entry.waits > 0)
    .sort((a, b) => b.minutes * a.waits - a.minutes * b.waits || byRecency(a, b));
}

export function rideStatsOf({
  attractions,
  parks,
  waitsByHour,
  seats,
  longest,
}: RideSums): RideStats {
  const ranked = [...attractions.values()].sort(byCount);
  return {
    attractions: ranked,
    waited: {
      waits: sumBy(waitsByHour, hour => hour.waits),
      minutes: sumBy(waitsByHour, hour => hour.minutes),
    },
    waitsByPark: rankWaits([...parks.values()]),
    waitsByAttraction: rankWaits(ranked),
    waitsByHour,
    longestWait: longest && {
      minutes: longest.minutes,
      attractionId: longest.ride.attractionId,
      date: longest.date,
    },
    seats,
  };
}
