import type { Catalog } from '@hanken/contract';
import {
  attractionColumns,
  parkColumns,
  toAttraction,
  toPark,
  type AttractionRow,
  type ParkRow,
} from './columns';
import type { Fault } from './fault';
import { ATTRACTIONS_FILE, PARKS_FILE } from './paths';
import { readTable, type SourceTable } from './table';

export type CatalogContent = Omit<Catalog, 'version'>;

export interface Sources {
  parks: SourceTable<ParkRow>;
  attractions: SourceTable<AttractionRow>;
  /** Whole only when there are no faults. */
  content: CatalogContent;
  faults: Fault[];
}

/** Reads the maintainers' two CSV files. */
export async function readSources(dir: string): Promise<Sources> {
  const [parks, attractions] = await Promise.all([
    readTable(dir, PARKS_FILE, parkColumns),
    readTable(dir, ATTRACTIONS_FILE, attractionColumns),
  ]);
  const orphans = attractions.entries
    .filter(ride => !parks.unreadable && !parks.rowOf.has(ride.park_id))
    .map(ride => ({
      file: ATTRACTIONS_FILE,
      row: attractions.rowOf.get(ride.id) ?? null,
      message: `park_id "${ride.park_id}" is not in ${PARKS_FILE}`,
    }));
  return {
    parks,
    attractions,
    content: {
      parks: parks.entries.map(toPark),
      attractions: attractions.entries.map(toAttraction),
    },
    faults: [...parks.faults, ...attractions.faults, ...orphans],
  };
}
