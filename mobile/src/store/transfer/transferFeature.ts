import type { CoreStores, Feature } from '../coreStores';
import type { ProStores } from '../pro/proFeature';
import { createExportStore, type ExportStore } from './exportStore';
import { createImportStore, type ImportStore } from './importStore';

export interface TransferStores {
  importer: ImportStore;
  exporter: ExportStore;
}

export function createTransfer(stores: CoreStores & ProStores): Feature<TransferStores> {
  return { stores: { importer: createImportStore(stores), exporter: createExportStore(stores) } };
}
