import { GENRES } from '@hanken/contract';
import { readSheets, SheetError, type Pace, type Sheet } from '@hanken/sheets';
import type { Places } from '../../domain/places/places';
import type { Credits } from '../../domain/progress/credits';
import { Refusal } from '../../domain/refusal';
import { columnOf, listsRides, type Layout } from '../../domain/transfer/layout';
import { finderOf } from '../../domain/transfer/names';
import { eachInSteps, stage } from '../../domain/transfer/pace';
import { planImport, type ImportPlan } from '../../domain/transfer/plan';
import { proposeLayout } from '../../domain/transfer/proposeLayout';
import { readList } from '../../domain/transfer/readList';
import {
  NO_ANSWERS,
  type Answers,
  type RideList,
  type Surroundings,
} from '../../domain/transfer/rideList';
import { SEATS, type Visit } from '../../domain/visits/visit';
import { common as en } from '../../locales/en/common';
import { common as ja } from '../../locales/ja/common';

/** A file, and all that the user has said about it. */
export interface Draft {
  fileName: string;
  sheets: { name: string; layout: Layout }[];
  sheetIndex: number;
  answers: Answers;
  /** The user has said something, which leaving would lose. */
  isCorrected?: boolean;
}

/** The log that a file would be imported into. */
export interface Destination extends Omit<Surroundings, 'words'> {
  history: readonly Visit[];
  credits: Credits;
}

export interface Preview extends Draft {
  layout: Layout;
  list: RideList;
  plan: ImportPlan;
  destination: Destination;
}

function byWord<T extends string>(keys: readonly T[], tables: Record<T, string>[]): Map<string, T> {
  return new Map(keys.flatMap(key => tables.map(table => [table[key].toLowerCase(), key])));
}

async function readOrRefuse(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  try {
    return await readSheets(bytes, pace);
  } catch (error) {
    throw error instanceof SheetError
      ? new Refusal(`importFaults.${error.reason}`, { row: error.row ?? 0 })
      : error;
  }
}

/** Of a workbook's sheets, the first that has the most of a ride list's main columns is chosen. */
export async function openDraft(
  fileName: string,
  bytes: Uint8Array,
  places: Places,
  pace: Pace,
): Promise<Draft> {
  const sheets: Draft['sheets'] = [];
  await eachInSteps(await readOrRefuse(bytes, pace), 1, stage(pace, 1, 1), sheet => {
    const layout = proposeLayout(sheet, finderOf(places));
    if (layout.body.length > 0) {
      sheets.push({ name: sheet.name, layout });
    }
  });
  if (sheets.length === 0) {
    throw new Refusal('importFaults.empty');
  }
  const scores = sheets.map(({ layout }) =>
    listsRides(layout) ? 1 + Number(columnOf(layout, 'date') >= 0) : 0,
  );
  return { fileName, sheets, sheetIndex: scores.indexOf(Math.max(...scores)), answers: NO_ANSWERS };
}

export async function previewOf(
  draft: Draft,
  destination: Destination,
  pace: Pace,
): Promise<Preview> {
  const { layout } = draft.sheets[draft.sheetIndex];
  const words = {
    seats: byWord(SEATS, [en.seats, ja.seats]),
    genres: byWord(GENRES, [en.genres, ja.genres]),
  };
  const list = await readList(
    layout,
    draft.answers,
    { ...destination, words },
    stage(pace, 0, 0.7),
  );
  const plan = await planImport(
    list,
    destination.history,
    destination.credits,
    stage(pace, 0.7, 1),
  );
  return { ...draft, layout, list, plan, destination };
}
