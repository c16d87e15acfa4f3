import type { Pace } from '@hanken/sheets';
import { createStore } from 'zustand/vanilla';
import type { Role } from '../../domain/transfer/headings';
import { withRole } from '../../domain/transfer/layout';
import { stage } from '../../domain/transfer/pace';
import type { ImportPlan } from '../../domain/transfer/plan';
import { receiptsSchema, type Receipt, type Receipts } from '../../domain/transfer/receipts';
import type { Answers, UnresolvedRow } from '../../domain/transfer/rideList';
import type { CoreStores } from '../coreStores';
import { isFinal, type Jobs, type Stage } from '../jobs';
import type { ProStores } from '../pro/proFeature';
import { createRecordStore, type ReadonlyStore, type RecordStore } from '../recordStore';
import { undoImport, writeImport } from './importWrites';
import { readPickedFile } from './pickedFile';
import { openDraft, previewOf, type Destination, type Draft, type Preview } from './preview';

export interface Result {
  plan: ImportPlan;
  receipt: Receipt;
  unresolved: UnresolvedRow[];
}

export interface ImportState {
  /** Nothing of it is in the log yet. It stays through the Paywall and a failed write. */
  preview: Preview | null;
  /** The import that has just been made. */
  result: Result | null;
}

export interface ImportStore extends ReadonlyStore<ImportState> {
  /** Earlier imports. A launch does not read them: call `open` first. */
  receipts: Omit<RecordStore<Receipts>, 'update'>;
  /** Opens the document picker, and previews the file. Free, as are the three corrections. */
  chooseFile(): Promise<void>;
  chooseSheet(index: number): Promise<void>;
  setRole(column: number, role: Role | null): Promise<void>;
  answer(answers: Partial<Answers>): Promise<void>;
  /** Needs Pro. Unresolved rows are left out. */
  commit(): Promise<void>;
  /** Free, since it only takes back what an import added. */
  undo(receipt: Receipt): Promise<void>;
  /** Forgets the file. A write that is under way carries on. */
  close(): void;
}

const CLOSED: ImportState = { preview: null, result: null };

export function createImportStore(stores: CoreStores & ProStores, jobs: Jobs): ImportStore {
  const { device, log, catalog, credits, pro, badges } = stores;
  const { setState, ...store } = createStore(() => CLOSED);
  const receipts = createRecordStore(stores, 'imports', receiptsSchema, { receipts: [] });
  const writers = { log, catalog, credits, receipts };

  async function readDestination(): Promise<Destination> {
    await log.loadAll();
    return {
      places: catalog.getState().places,
      own: catalog.own.getState(),
      ledger: log.getState().ledger,
      history: log.history(),
      credits: credits.getState(),
      timeZone: device.locale.timeZone(),
      now: Date.now(),
    };
  }

  async function show(draft: Draft, pace: Pace): Promise<void> {
    const preview = await previewOf(draft, await readDestination(), pace);
    await pace(1);
    setState({ preview, result: null });
  }

  async function revise(change: (preview: Preview) => Partial<Draft>): Promise<void> {
    await jobs.run('revising', async ({ pace }) => {
      const { preview } = store.getState();
      if (preview) {
        await show({ ...preview, ...change(preview), isCorrected: true }, pace);
      }
    });
  }

  async function write(name: Stage, work: (pace: Pace) => Promise<void>): Promise<void> {
    await jobs.run(name, async ({ pace }) => {
      await receipts.open();
      await badges.batch(() => work(pace));
    });
  }

  async function commit(pace: Pace): Promise<void> {
    pro.require('import');
    const { preview } = store.getState();
    if (!preview) {
      return;
    }
    // The log may have changed since the preview, not least by a write that failed halfway.
    const destination = await readDestination();
    const isStale = (['ledger', 'places', 'credits'] as const).some(
      part => destination[part] !== preview.destination[part],
    );
    const { plan, list } = isStale
      ? await previewOf(preview, destination, stage(pace, 0, 0))
      : preview;
    const receipt = await writeImport(writers, preview.fileName, plan, pace);
    setState({ preview: null, result: { plan, receipt, unresolved: list.unresolved } });
  }

  return {
    ...store,
    receipts,

    async chooseFile() {
      const file = await device.documentPicker.pick('table');
      if (file) {
        await jobs.run('reading', async ({ pace }) => {
          const bytes = await readPickedFile(device.cache, file, stage(pace, 0, 0.1));
          const { places } = catalog.getState();
          const draft = await openDraft(file.name, bytes, places, stage(pace, 0.1, 0.7));
          await show(draft, stage(pace, 0.7, 1));
        });
      }
    },

    // Each sheet writes its dates in its own way, while a name means the same on all of them.
    chooseSheet: sheetIndex =>
      revise(({ answers }) => ({ sheetIndex, answers: { names: answers.names } })),

    setRole: (column, role) =>
      revise(({ sheets, layout }) => ({
        sheets: sheets.map(sheet =>
          sheet.layout === layout ? { ...sheet, layout: withRole(layout, column, role) } : sheet,
        ),
      })),

    answer: given =>
      revise(({ answers }) => ({
        answers: { ...answers, ...given, names: { ...answers.names, ...given.names } },
      })),

    commit: () => write('saving', commit),

    undo: receipt =>
      write('undoing', async pace => {
        await undoImport(writers, receipt, pace);
        setState(CLOSED);
      }),

    close() {
      if (!isFinal(jobs.getState().progress?.stage)) {
        jobs.cancel();
        setState(CLOSED);
      }
    },
  };
}
