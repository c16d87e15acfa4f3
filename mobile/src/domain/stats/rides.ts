import { sumBy } from 'es-toolkit';
import type { LocalDate } from '../time';
import type { RideLog, Seat, Visit } from '../visits/visit';
import { hourReaderFor } from './parkClock';
import { byCount, byScore, type Counted, type Rankable } from './ranking';

/** A record with a wait is one wait, whatever its count. A blank is none; a zero is one. */
export interface Waits {
  waits: number;
  minutes: number;
}

export interface RideStats {
  /** Ranked by rides. */
  attractions: (Counted & Waits)[];
  waited: Waits;
  /** Both ranked by average wait, and only where there is one. */
  waitsByPark: (Rankable & Waits)[];
  waitsByAttraction: (Rankable & Waits)[];
  /** By the hour of the ride on its park's clock, from 0 to 23. */
  waitsByHour: Waits[];
  longestWait: { minutes: number; attractionId: string; date: LocalDate } | null;
  /** Rides in each seat. `other` is a seat in the user's own words. */
  seats: Record<Seat | 'other', number>;
}

export function averageWait({ waits, minutes }: Waits): number {
  return minutes / waits;
}

function rankWaits(entries: Iterable<Rankable & Waits>): (Rankable & Waits)[] {
  return [...entries].filter(entry => entry.waits > 0).sort(byScore<Rankable & Waits>(averageWait));
}

function winsTie(ride: RideLog, other: RideLog): boolean {
  return ride.at === other.at ? ride.id < other.id : ride.at > other.at;
}

/** One pass, with indexed loops and few calls, since Hermes has no JIT to take those away. */
export function rideStatsOf(newestFirst: readonly Visit[]): RideStats {
  const attractions = new Map<string, Counted & Waits>();
  const parks = new Map<string, Rankable & Waits>();
  const waitsByHour = Array.from({ length: 24 }, () => ({ waits: 0, minutes: 0 }));
  const seats = { front: 0, middle: 0, back: 0, other: 0 };
  let longest: { ride: RideLog; date: LocalDate } | null = null;
  let longestMinutes = 0;

  for (const { parkId, entryAt, timeZone, date, rides } of newestFirst) {
    const hourOf = hourReaderFor(timeZone);
    let park = parks.get(parkId);
    if (!park) {
      park = { id: parkId, lastAt: entryAt, waits: 0, minutes: 0 };
      parks.set(parkId, park);
    }
    for (let index = rides.length - 1; index >= 0; index--) {
      const ride = rides[index];
      const { attractionId, count, at, seat, waitMin } = ride;
      let attraction = attractions.get(attractionId);
      if (!attraction) {
        attraction = { id: attractionId, lastAt: at, count: 0, waits: 0, minutes: 0 };
        attractions.set(attractionId, attraction);
      } else if (at > attraction.lastAt) {
        attraction.lastAt = at;
      }
      attraction.count += count;
      if (seat !== '') {
        seats[seat === 'front' || seat === 'middle' || seat === 'back' ? seat : 'other'] += count;
      }
      if (waitMin === null) {
        continue;
      }
      const hour = waitsByHour[hourOf(at)];
      hour.waits += 1;
      hour.minutes += waitMin;
      park.waits += 1;
      park.minutes += waitMin;
      attraction.waits += 1;
      attraction.minutes += waitMin;
      if (
        waitMin > longestMinutes ||
        (waitMin === longestMinutes && longest && winsTie(ride, longest.ride))
      ) {
        longest = { ride, date };
        longestMinutes = waitMin;
      }
    }
  }

  return {
    attractions: [...attractions.values()].sort(byCount),
    waited: {
      waits: sumBy(waitsByHour, hour => hour.waits),
      minutes: sumBy(waitsByHour, hour => hour.minutes),
    },
    waitsByPark: rankWaits(parks.values()),
    waitsByAttraction: rankWaits(attractions.values()),
    waitsByHour,
    longestWait: longest && {
      minutes: longestMinutes,
      attractionId: longest.ride.attractionId,
      date: longest.date,
    },
    seats,
  };
}
