import { csvHeader, csvWriter, type Pace } from '@hanken/sheets';
import { chunk } from 'es-toolkit';
import { Refusal } from '../../domain/refusal';
import { resolveLanguage } from '../../domain/settings';
import { localDateOf } from '../../domain/time';
import {
  creditRows,
  EXPORT_COLUMNS,
  visitRows,
  type ExportTable,
} from '../../domain/transfer/exportTables';
import { stage } from '../../domain/transfer/pace';
import { en } from '../../locales/en';
import { formatFor } from '../../locales/format';
import { ja } from '../../locales/ja';
import type { CoreStores } from '../coreStores';
import type { Jobs } from '../jobs';

const FOLDER = 'export';
const VISITS_PER_WRITE = 20;

export interface ExportStore {
  /** Writes a CSV file for each table, in the app's language, and opens the share sheet. Free. */
  share(tables: readonly ExportTable[]): Promise<void>;
}

function refuseUnwritable(): never {
  throw new Refusal('export.failed');
}

export function createExportStore(
  { device, settings, log, catalog, credits }: CoreStores,
  jobs: Jobs,
): ExportStore {
  const { cache, locale } = device;

  async function writeTable(table: ExportTable, pace: Pace): Promise<string> {
    const language = resolveLanguage(settings.getState().language, locale.languages());
    const words = { ...{ en, ja }[language], name: formatFor(language).name };
    const { places } = catalog.getState();
    const path = `${FOLDER}/hanken-${table}-${localDateOf(Date.now(), locale.timeZone())}.csv`;
    const csvLines = csvWriter();
    const append = (bytes: Uint8Array): Promise<void> =>
      cache.appendBytes(path, bytes).catch(refuseUnwritable);

    await append(csvHeader(EXPORT_COLUMNS[table].map(column => words.columns[column])));
    const steps = chunk([...log.history()].reverse(), VISITS_PER_WRITE);
    for (const [index, visits] of steps.entries()) {
      await pace(index / steps.length);
      await append(csvLines(visits.flatMap(visit => visitRows(table, visit, places, words))));
    }
    if (table === 'rides') {
      await append(csvLines(creditRows(credits.getState(), places, words)));
    }
    await pace(1);
    return cache.uriOf(path);
  }

  return {
    async share(tables) {
      if (jobs.getState().progress) {
        return;
      }
      const uris = await jobs.run('exporting', async ({ pace }) => {
        await log.loadAll();
        // Only now can the last export go: the app that got it may have read it long after.
        await cache.remove(FOLDER).catch(refuseUnwritable);
        const written: string[] = [];
        for (const [index, table] of tables.entries()) {
          const share = stage(pace, index / tables.length, (index + 1) / tables.length);
          written.push(await writeTable(table, share));
        }
        return written;
      });
      if (uris) {
        await device.shareSheet.share(uris, 'text/csv');
      }
    },
  };
}
