import { buildCatalog } from './build';
import { checkCatalog } from './check';
import { formatCoverage } from './coverage';
import { formatFault, type Fault } from './fault';
import type { CatalogPaths } from './paths';
import type { CatalogReading } from './read';

/** What a command has to say, and whether it succeeded. */
export interface Report {
  ok: boolean;
  lines: string[];
}

export async function runCheck(paths?: CatalogPaths): Promise<Report> {
  const result = await checkCatalog(paths);
  return result.faults.length > 0
    ? refuse(result.faults)
    : {
        ok: true,
        lines: [
          `No faults in ${describe(result)}`,
          '',
          'Coverage',
          ...formatCoverage(result.coverage),
        ],
      };
}

export async function runBuild(paths?: CatalogPaths): Promise<Report> {
  const result = await buildCatalog(paths);
  return result.faults.length > 0
    ? refuse(result.faults)
    : { ok: true, lines: [`Built ${describe(result)}`] };
}

function refuse(faults: Fault[]): Report {
  const total = faults.length === 1 ? '1 fault.' : `${faults.length} faults.`;
  return { ok: false, lines: [...faults.map(formatFault), total] };
}

function describe({ catalog, hash }: CatalogReading): string {
  const { version, parks, attractions } = catalog;
  return `version ${version} (${hash.slice(0, 12)}): ${parks.length} parks, ${attractions.length} attractions.`;
}
