import type { CoreStores, Feature } from '../coreStores';
import { createJobs, type Jobs } from '../jobs';
import type { ProStores } from '../pro/proFeature';
import { createExportStore, type ExportStore } from './exportStore';
import { createImportStore, type ImportStore } from './importStore';

export interface TransferStores {
  jobs: Jobs;
  importer: ImportStore;
  exporter: ExportStore;
}

export function createTransfer(stores: CoreStores & ProStores): Feature<TransferStores> {
  const jobs = createJobs();
  return {
    stores: {
      jobs,
      importer: createImportStore(stores, jobs),
      exporter: createExportStore(stores, jobs),
    },
  };
}
