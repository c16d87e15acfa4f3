import { SHEET_LIMITS } from '@hanken/sheets/limits';
import { noop, pick, sortBy } from 'es-toolkit';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import catalog from '../assets/catalog.json';
import { NO_OWN_ENTRIES } from '../src/domain/places/ownEntries';
import { JAPAN, placesOf } from '../src/domain/places/places';
import { EMPTY_LEDGER } from '../src/domain/progress/ledger';
import { Refusal } from '../src/domain/refusal';
import { listsRides } from '../src/domain/transfer/layout';
import type { UnresolvedRow } from '../src/domain/transfer/rideList';
import { i18n, translateKey } from '../src/locales/i18n';
import { openDraft, previewOf, type Preview } from '../src/store/transfer/preview';

// Prints what the app would make of a file on a phone with an empty log.

interface Question {
  row: number;
  reason: string;
}

const places = placesOf(catalog, NO_OWN_ENTRIES);

async function preview(file: string): Promise<Preview> {
  if ((await stat(file)).size > SHEET_LIMITS.bytes) {
    throw new Refusal('importFaults.too-large');
  }
  const draft = await openDraft(path.basename(file), await readFile(file), places, noop);
  const emptyLog = { own: NO_OWN_ENTRIES, ledger: EMPTY_LEDGER, history: [], credits: {} };
  return previewOf(draft, { ...emptyLog, places, timeZone: JAPAN.timeZone, now: Date.now() }, noop);
}

function aboutRow({ row, cause, value }: UnresolvedRow, { list }: Preview): Question {
  const asked = cause.startsWith('which') && list.names.find(({ name }) => name === value);
  const reason = i18n.t(`importCauses.${cause}`, { value });
  return { row, reason: asked ? `${reason} It may be: ${asked.candidateIds.join(', ')}.` : reason };
}

/** What the app's preview points out above the rows. */
function aboutFile({ layout, sheets }: Preview): Question[] {
  const others = sheets.filter(sheet => sheet.layout !== layout && listsRides(sheet.layout));
  return [
    ...(listsRides(layout) ? [] : ['No column of attraction names was found.']),
    ...(layout.columns.some(({ isGuess }) => isGuess) ? [i18n.t('import.guessed')] : []),
    ...others.map(({ name }) => `The sheet “${name}” also lists rides, and was not read.`),
  ].map(reason => ({ row: layout.body[0].number, reason }));
}

async function main([file, ...extra]: string[]): Promise<void> {
  if (!file || file.startsWith('--') || extra.length > 0) {
    throw new Error('Usage: npm run -s import:preview -- FILE    (a CSV, TSV or xlsx file)');
  }
  // npm runs scripts in the project's root, wherever it was called.
  const result = await preview(path.resolve(process.env.INIT_CWD ?? '', file));
  const { plan, list, layout } = result;
  const rides = sortBy([...plan.additions.flatMap(day => day.rides), ...plan.credits], ['row']).map(
    ride => pick(ride, ['date', 'parkId', 'attractionId', 'count', 'waitMin']),
  );
  const rows = listsRides(layout) ? list.unresolved : [];
  const questions = [...aboutFile(result), ...rows.map(row => aboutRow(row, result))];
  console.log(JSON.stringify({ rides, questions }, null, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(
    error instanceof Refusal ? translateKey(error.message, error.values) : error.message,
  );
  process.exitCode = 1;
});
