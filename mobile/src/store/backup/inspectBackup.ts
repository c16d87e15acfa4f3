import type { FileRef } from '../../device/archiver';
import type { Conflict } from '../../domain/backup/conflicts';
import { parseVisit, photoName, type Manifest } from '../../domain/backup/format';
import { RestorePreview, type Gains } from '../../domain/backup/preview';
import type { Instant } from '../../domain/time';
import type { Visit } from '../../domain/visits/visit';
import { BackupReader } from '../../storage/backup/backupReader';
import { lacksPhoto } from '../../storage/backup/photoRestore';
import { visitKey } from '../../storage/visitRecords';
import type { Job } from '../jobs';
import { extrasOf, type Logbook } from './extras';

/** What the user is shown before anything changes. */
export interface Preview {
  createdAt: Instant;
  inFile: { visits: number; photos: number };
  gains: Gains;
  conflicts: Conflict[];
  gaps: {
    /** Records that the backup was made without, or that can't be read from it. */
    records: number;
    /** Photos whose file neither the backup nor the phone has. */
    photos: number;
    /** Visits that a newer version of the app stored on this phone, which are left alone. */
    newer: number;
  };
}

export interface Inspected {
  preview: Preview;
  reader: BackupReader;
  manifest: Manifest;
  visits: Map<string, Visit>;
  /** The ids of the photos whose files are to be copied. */
  photoIds: Set<string>;
}

/** Reads and checks a backup's whole log, and compares it with the phone's. */
export async function inspectBackup(
  stores: Logbook,
  zip: FileRef,
  subfolder: string,
  { begin }: Job,
): Promise<Inspected> {
  const { device, faults, log } = stores;
  const reader = await BackupReader.open(device, zip, subfolder);
  const manifest = await reader.readManifest();
  await log.loadAll();
  await log.closeOverdue();

  const { createdAt, extras } = manifest;
  const tally = new RestorePreview(extrasOf(stores), extras);
  const inFile = { visits: manifest.visits, photos: 0 };
  const gaps = { records: manifest.omitted.records, photos: 0, newer: 0 };
  const visits = new Map<string, Visit>();
  const photoIds = new Set<string>();

  async function take(visit: Visit): Promise<void> {
    for (const { id, localUri } of visit.photos) {
      if (reader.sizeOf(photoName(id)) > 0) {
        inFile.photos += 1;
      } else if (!(await device.documents.sizeOf(localUri))) {
        gaps.photos += 1;
      }
      if (await lacksPhoto(device, reader, id)) {
        photoIds.add(id);
      }
    }
    visits.set(visit.id, visit);
    tally.add(log.visit(visit.id) ?? null, visit, photoIds);
  }

  await reader.readVisits(manifest, begin('comparing'), async page => {
    for (const visit of page.map(parseVisit)) {
      if (!visit) {
        gaps.records += 1;
      } else if (faults.getState()[visitKey(visit.id)] === 'newer') {
        gaps.newer += 1;
      } else {
        await take(visit);
      }
    }
  });
  const { gains, conflicts } = tally;
  return {
    preview: { createdAt, inFile, gains, conflicts, gaps },
    reader,
    manifest,
    visits,
    photoIds,
  };
}
