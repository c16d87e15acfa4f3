import type { Visit } from '../domain/visits/visit';
import type { Fault, Stored } from './envelope';
import type { Records } from './records';

const PREFIX = 'visit/';

interface ReadVisits {
  visits: Visit[];
  /** By storage key. These records are left as they are. */
  faults: Record<string, Fault>;
}

export function visitKey(id: string): string {
  return PREFIX + id;
}

export async function storedVisitIds(records: Records): Promise<string[]> {
  return (await records.keys(PREFIX)).map(key => key.slice(PREFIX.length));
}

const hasId = (record: { id?: unknown } | null): boolean => typeof record?.id === 'string';

/** A visit was fully validated when it was written, so a look at its outline is enough here. */
function looksWhole(data: unknown, id: string): data is Visit {
  const visit = data as Visit;
  return (
    visit.id === id &&
    typeof visit.parkId === 'string' &&
    typeof visit.date === 'string' &&
    typeof visit.timeZone === 'string' &&
    !Number.isNaN(Date.parse(visit.entryAt)) &&
    Array.isArray(visit.companions) &&
    [visit.meals, visit.photos, visit.notes].every(
      list => Array.isArray(list) && list.every(hasId),
    ) &&
    Array.isArray(visit.rides) &&
    visit.rides.every(ride => typeof ride?.count === 'number')
  );
}

const attractionIds: Record<string, string> = Object.create(null);

/** Parsing gives each ride its own copy of two long ids, which are a quarter of the log's memory. */
function shareIds({ id, rides }: Visit): void {
  for (let index = 0; index < rides.length; index++) {
    const ride = rides[index];
    ride.visitId = id;
    ride.attractionId = attractionIds[ride.attractionId] ??= ride.attractionId;
  }
}

/** A record is called unreadable only if it fails again while the storage is known to work. */
async function readAlone(records: Records, key: string): Promise<Stored[]> {
  return records.read([key]).catch(async () => {
    await records.read([PREFIX]);
    return records.read([key]).catch(() => [{ state: 'unreadable' }]);
  });
}

/** One value that the phone can't read fails its whole batch, so the rest are then read singly. */
async function readAroundFailures(records: Records, keys: string[]): Promise<Stored[]> {
  try {
    return await records.read(keys);
  } catch {
    const results: Stored[] = [];
    for (const key of keys) {
      results.push(...(await readAlone(records, key)));
    }
    return results;
  }
}

export async function readVisits(records: Records, ids: readonly string[]): Promise<ReadVisits> {
  const read: ReadVisits = { visits: [], faults: {} };
  const results = await readAroundFailures(records, ids.map(visitKey));
  results.forEach((result, index) => {
    const id = ids[index];
    if (result.state === 'ok' && looksWhole(result.data, id)) {
      shareIds(result.data);
      read.visits.push(result.data);
    } else if (result.state !== 'missing') {
      read.faults[visitKey(id)] = result.state === 'newer' ? 'newer' : 'unreadable';
    }
  });
  return read;
}
