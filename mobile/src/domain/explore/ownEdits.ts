import { GENRES, type Catalog } from '@hanken/contract';
import { z } from 'zod';
import { applyMergesToOwnEntries, mergedId, type Merges } from '../places/merges';
import { ownParkInputSchema, type OwnEntries } from '../places/ownEntries';
import { hasRidden } from '../progress/credits';
import { timesRidden } from '../progress/totals';
import { Refusal } from '../refusal';
import type { Explored } from './filters';
import { likelyMatchOf, mergeCandidatesOf, type OwnEntry } from './likelyMatches';

/** A park has no genre. */
const inputSchema = ownParkInputSchema.extend({ genre: z.enum(GENRES).nullable() });
export type OwnEntryInput = z.infer<typeof inputSchema>;

export function findOwnEntry(own: OwnEntries, id: string): OwnEntry | undefined {
  return [...own.parks, ...own.attractions].find(entry => entry.id === id);
}

function ownEntry(own: OwnEntries, id: string): OwnEntry {
  const entry = findOwnEntry(own, id);
  if (!entry) {
    throw new Refusal('ownEntries.gone');
  }
  return entry;
}

export function renameSchema(own: OwnEntries, entry: OwnEntry): typeof inputSchema {
  const siblings: OwnEntry[] =
    'parkId' in entry ? own.attractions.filter(each => each.parkId === entry.parkId) : own.parks;
  return inputSchema.refine(
    ({ name }) => !siblings.some(other => other.id !== entry.id && other.name === name),
    { path: ['name'], error: 'ownEntries.nameTaken' },
  );
}

export function renameEntry(own: OwnEntries, id: string, input: OwnEntryInput): OwnEntries {
  const { data, error } = renameSchema(own, ownEntry(own, id)).safeParse(input);
  if (error) {
    throw new Refusal(error.issues[0].message);
  }
  const { name, genre } = data;
  return {
    ...own,
    parks: own.parks.map(park => (park.id === id ? { ...park, name } : park)),
    attractions: own.attractions.map(each =>
      each.id === id ? { ...each, name, genre: genre ?? each.genre } : each,
    ),
  };
}

/** A park takes its attractions along, and those that the catalog lists there become the listed. */
export function mergeEntry(
  own: OwnEntries,
  catalog: Catalog,
  id: string,
  targetId: string,
): OwnEntries {
  if (own.merges[id] === targetId) {
    return own;
  }
  if (!mergeCandidatesOf(catalog, ownEntry(own, id)).all.some(each => each.id === targetId)) {
    throw new Refusal('ownEntries.cannotMerge');
  }
  const merges = { ...own.merges, [id]: targetId };
  for (const attraction of own.attractions.filter(each => each.parkId === id)) {
    const match = likelyMatchOf(catalog, { ...attraction, parkId: targetId });
    if (match?.isExact) {
      merges[attraction.id] = match.target.id;
    }
  }
  return applyMergesToOwnEntries({ ...own, merges });
}

/** The parks whose visits still name a merged entry. It reads no visit, and is quick. */
export function parksAwaiting(
  merges: Merges,
  { places, ledger }: Pick<Explored, 'places' | 'ledger'>,
): Set<string> {
  const awaiting = new Set<string>();
  for (const id of Object.keys(merges)) {
    const { parkId } = places.attraction(mergedId(id, merges));
    if (id in ledger.parks) {
      awaiting.add(id);
    } else if (timesRidden(ledger, parkId, id) > 0) {
      awaiting.add(parkId);
    }
  }
  return awaiting;
}

/** Whether a visit, a ride or a "ridden before" mark depends on the entry. */
export function isInUse({ places, ledger, credits }: Explored, entry: OwnEntry): boolean {
  const attractions = 'parkId' in entry ? [entry] : places.attractionsOf(entry.id);
  return entry.id in ledger.parks || attractions.some(each => hasRidden(ledger, credits, each));
}

export function removeEntry(own: OwnEntries, explored: Explored, id: string): OwnEntries {
  if (isInUse(explored, ownEntry(own, id))) {
    throw new Refusal('ownEntries.inUse');
  }
  return {
    ...own,
    parks: own.parks.filter(park => park.id !== id),
    attractions: own.attractions.filter(each => each.id !== id && each.parkId !== id),
  };
}
