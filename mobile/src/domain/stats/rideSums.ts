import type { LocalDate } from '../time';
import type { RideLog, Seat, Visit } from '../visits/visit';
import { hourReaderFor } from './parkClock';
import type { Counted, Rankable } from './ranking';

/** A record with a wait is one wait, whatever its count. A blank is none; a zero is one. */
export interface Waits {
  waits: number;
  minutes: number;
}

export interface RideSums {
  attractions: ReadonlyMap<string, Counted & Waits>;
  parks: ReadonlyMap<string, Rankable & Waits>;
  /** By the hour of the ride on its park's clock, from 0 to 23. */
  waitsByHour: readonly Waits[];
  /** Rides in each seat. `other` is a seat in the user's own words. */
  seats: Readonly<Record<Seat | 'other', number>>;
  longest: { ride: RideLog; minutes: number; date: LocalDate } | null;
}

export const NO_RIDES: RideSums = {
  attractions: new Map(),
  parks: new Map(),
  waitsByHour: Array.from({ length: 24 }, () => ({ waits: 0, minutes: 0 })),
  seats: { front: 0, middle: 0, back: 0, other: 0 },
  longest: null,
};

function winsTie(ride: RideLog, other: RideLog): boolean {
  return ride.at === other.at ? ride.id < other.id : ride.at > other.at;
}

function overlaid<T>(below: ReadonlyMap<string, T>, above: Map<string, T>): Map<string, T> {
  if (below.size === 0) {
    return above;
  }
  const both = new Map(below);
  above.forEach((entry, id) => both.set(id, entry));
  return both;
}

/** One pass, with indexed loops and few calls, since Hermes has no JIT to take those away. */
export function addRides(before: RideSums, newestFirst: readonly Visit[]): RideSums {
  const attractions = new Map<string, Counted & Waits>();
  const parks = new Map<string, Rankable & Waits>();
  const waitsByHour = before.waitsByHour.map(hour => ({ ...hour }));
  let { front, middle, back, other } = before.seats;
  let { longest } = before;
  let longestMinutes = longest?.minutes ?? 0;

  for (const { parkId, entryAt, timeZone, date, rides } of newestFirst) {
    const hourOf = hourReaderFor(timeZone);
    let waits = 0;
    let minutes = 0;
    for (let index = rides.length - 1; index >= 0; index--) {
      const ride = rides[index];
      const { attractionId: id, count, at, seat, waitMin } = ride;
      let attraction = attractions.get(id);
      if (attraction === undefined) {
        const blank = { id, lastAt: at, count: 0, waits: 0, minutes: 0 };
        attraction = Object.assign(blank, before.attractions.get(id));
        attractions.set(id, attraction);
      }
      if (at > attraction.lastAt) {
        attraction.lastAt = at;
      }
      attraction.count += count;
      switch (seat) {
        case '':
          break;
        case 'front':
          front += count;
          break;
        case 'middle':
          middle += count;
          break;
        case 'back':
          back += count;
          break;
        default:
          other += count;
      }
      if (waitMin === null) {
        continue;
      }
      const hour = waitsByHour[hourOf(at)];
      hour.waits += 1;
      hour.minutes += waitMin;
      attraction.waits += 1;
      attraction.minutes += waitMin;
      waits += 1;
      minutes += waitMin;
      if (
        waitMin >= longestMinutes &&
        (waitMin > longestMinutes || (longest && winsTie(ride, longest.ride)))
      ) {
        longest = { ride, minutes: waitMin, date };
        longestMinutes = waitMin;
      }
    }
    let park = parks.get(parkId);
    if (!park) {
      park = { id: parkId, waits: 0, minutes: 0, ...before.parks.get(parkId), lastAt: entryAt };
      parks.set(parkId, park);
    }
    park.waits += waits;
    park.minutes += minutes;
  }

  return {
    attractions: overlaid(before.attractions, attractions),
    parks: overlaid(before.parks, parks),
    waitsByHour,
    seats: { front, middle, back, other },
    longest,
  };
}
