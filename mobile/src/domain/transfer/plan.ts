import type { Pace } from '@hanken/sheets';
import { groupBy, range } from 'es-toolkit';
import type { OwnEntries } from '../places/ownEntries';
import type { Credits } from '../progress/credits';
import { compareText } from '../text';
import { LIMITS, type Visit } from '../visits/visit';
import { listedTime } from './clock';
import { missingRides } from './duplicates';
import { eachInSteps, stage, STEP } from './pace';
import type { ListedRide, RideList } from './rideList';

/** Rides of one date and park that go into one visit. */
export interface Addition {
  /** Null for a new visit. */
  visitId: string | null;
  date: string;
  rides: ListedRide[];
}

export interface ImportPlan {
  /** Newest first. */
  additions: Addition[];
  /** One for each attraction to mark "ridden before". */
  credits: ListedRide[];
  newEntries: RideList['newEntries'];
  /** The last three add up to the first. */
  rows: { read: number; imported: number; duplicate: number; unresolved: number };
  /** The total count of the added rides. */
  rides: number;
  newVisits: number;
}

export function withNewEntries(own: OwnEntries, { newEntries }: ImportPlan): OwnEntries {
  return {
    ...own,
    parks: [...own.parks, ...newEntries.parks],
    attractions: [...own.attractions, ...newEntries.attractions],
  };
}

const dayKey = ({ parkId, date }: Visit | ListedRide): string => `${parkId} ${date}`;

/** A record holds only so many rides. The row stays one wait, so the first record alone has it. */
function split(ride: ListedRide): ListedRide[] {
  const { max } = LIMITS.count;
  return ride.count <= max
    ? [ride]
    : range(0, ride.count, max).map(done => ({
        ...ride,
        count: Math.min(max, ride.count - done),
        ...(done > 0 && { waitMin: null, note: '' }),
      }));
}

/** The closed visit that a ride belongs in, of its day's, which come newest first. */
function visitFor({ entry, time }: ListedRide, closed: Visit[]): Visit | undefined {
  const entryOf = (visit: Visit): number => listedTime(visit, visit.entryAt);
  if (entry !== null) {
    return closed.find(visit => entryOf(visit) === entry);
  }
  return closed.find(visit => time !== null && entryOf(visit) <= time) ?? closed[closed.length - 1];
}

function additionsOf(rides: ListedRide[], visits: Visit[]): Addition[] {
  const closed = visits.filter(({ status }) => status === 'closed');
  const groups = groupBy(rides, ride => visitFor(ride, closed)?.id ?? `new ${ride.entry}`);
  return Object.values(groups).map(group => ({
    visitId: visitFor(group[0], closed)?.id ?? null,
    date: group[0].date ?? '',
    rides: group,
  }));
}

/** Works out what a list would add to the log. `history` is the whole log, newest first. */
export async function planImport(
  list: RideList,
  history: readonly Visit[],
  marked: Credits,
  pace: Pace,
): Promise<ImportPlan> {
  const days = new Map<string, ListedRide[]>();
  const credits = new Map<string, ListedRide>();
  const importedRows = new Set<number>();
  const usedIds = new Set<string>();
  function take({ line, parkId, attractionId }: ListedRide): void {
    importedRows.add(line);
    usedIds.add(parkId).add(attractionId);
  }

  await eachInSteps(list.rides, STEP.rows, stage(pace, 0, 0.3), ride => {
    if (ride.date) {
      const key = dayKey(ride);
      const day = days.get(key) ?? [];
      day.push(...split(ride));
      days.set(key, day);
    } else if (!marked[ride.attractionId] && !credits.has(ride.attractionId)) {
      credits.set(ride.attractionId, { ...ride, count: 1, waitMin: null, seat: '', note: '' });
      take(ride);
    }
  });

  const visitsByDay = groupBy(history, dayKey);
  const additions: Addition[] = [];
  let rides = 0;
  await eachInSteps([...days], STEP.visits, stage(pace, 0.3, 1), ([key, listed]) => {
    const visits = visitsByDay[key] ?? [];
    const missing = missingRides(listed, visits);
    additions.push(...additionsOf(missing, visits));
    for (const ride of missing) {
      take(ride);
      rides += ride.count;
    }
  });

  const isUsed = ({ id }: { id: string }): boolean => usedIds.has(id);
  const [read, imported, unresolved] = [list.rowsRead, importedRows.size, list.unresolved.length];
  return {
    additions: additions.sort((a, b) => compareText(b.date, a.date)),
    credits: [...credits.values()],
    newEntries: {
      parks: list.newEntries.parks.filter(isUsed),
      attractions: list.newEntries.attractions.filter(isUsed),
    },
    rows: { read, imported, duplicate: read - imported - unresolved, unresolved },
    rides,
    newVisits: additions.filter(({ visitId }) => visitId === null).length,
  };
}
