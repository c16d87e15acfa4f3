import type { Visit } from '../domain/visits/visit';
import type { Fault, Stored } from './envelope';
import type { Records } from './records';

const PREFIX = 'visit/';

export interface ReadVisits {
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

/** One value that the phone can't read fails its whole batch, so the rest are then read singly. */
async function readAroundFailures(records: Records, keys: string[]): Promise<Stored[]> {
  try {
    return await records.read(keys);
  } catch {
    const results: Stored[] = [];
    for (const key of keys) {
      try {
        results.push(...(await records.read([key])));
      } catch {
        // This throws when it is the storage that fails, and not the record.
        await records.read([PREFIX]);
        results.push({ state: 'unreadable' });
      }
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
      read.visits.push(result.data);
    } else if (result.state !== 'missing') {
      read.faults[visitKey(id)] = result.state === 'newer' ? 'newer' : 'unreadable';
    }
  });
  return read;
}
