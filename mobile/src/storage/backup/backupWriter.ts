import { sumBy, uniq } from 'es-toolkit';
import type { FileRef, Watch } from '../../device/archiver';
import { parseVisit, type Extras, type Omitted } from '../../domain/backup/format';
import { layoutOf, MEGABYTE } from '../../domain/backup/layout';
import type { Instant } from '../../domain/time';
import type { Visit } from '../../domain/visits/visit';
import { StorageError } from '../storageError';
import type { Files } from './backupReader';
import { LogWriter } from './logWriter';
import { requireRoom } from './room';
import { eachWatched } from './watch';

/** In the cache, which is all that the share sheet can reach. */
export const OUTGOING = 'backup';

const VISITS_PER_PAGE = 100;
/** One setting covers the whole zip, and compressing photos takes long and gains nothing. */
const MOST_PHOTO_BYTES_TO_COMPRESS = 50 * MEGABYTE;

interface BackupSource {
  fileName: string;
  createdAt: Instant;
  history: readonly Visit[];
  extras: Extras;
  /** How many of the phone's records could not be opened. */
  unreadable: number;
}

export interface WrittenBackup {
  uri: string;
  omitted: Omitted;
}

type Sized = FileRef & { size: number };

/** Leaves out the files that are missing or empty. */
async function measure(files: FileRef[], watch: Watch): Promise<Sized[]> {
  const sized: Sized[] = [];
  await eachWatched(files, watch, async file => {
    const size = await file.folder.sizeOf(file.path);
    if (size) {
      sized.push({ ...file, size });
    }
  });
  return sized;
}

const bytesOf = (files: Sized[]): number => sumBy(files, ({ size }) => size);

export async function writeBackup(
  { archiver, cache, diskSpace, documents }: Files,
  { fileName, createdAt, history, extras, unreadable }: BackupSource,
  stage: (name: 'checking' | 'writing' | 'packing') => Watch,
): Promise<WrittenBackup> {
  await cache.remove(OUTGOING);
  const paths = uniq(history.flatMap(visit => visit.photos.map(photo => photo.localUri)));
  const photos = await measure(
    paths.map(path => ({ folder: documents, path })),
    stage('checking'),
  );
  const omitted = { records: unreadable, photos: paths.length - photos.length };

  // A launch checks only a visit's outline, and a restore all of it.
  let unsound = 0;
  const writer = new LogWriter(cache, OUTGOING, VISITS_PER_PAGE);
  const log = await writer.write(
    history,
    { createdAt, omitted, extras },
    {
      ...stage('writing'),
      onPage: page => (unsound += page.filter(visit => !parseVisit(visit)).length),
    },
  );
  const files = [...(await measure(log, {})), ...photos];
  const entries = files.map(({ path, size }) => ({ path: path.replace(/.*\//, ''), size }));
  // Whatever a restore would refuse is refused here, while the log is still on this phone.
  const expected = layoutOf(entries).sizes;
  await requireRoom(diskSpace, bytesOf(files));

  const zip = writer.file(fileName);
  const compress = bytesOf(photos) <= MOST_PHOTO_BYTES_TO_COMPRESS;
  await archiver.pack([...log, ...photos], zip, { ...stage('packing'), compress });
  const packed = await archiver.list(zip);
  if (
    packed.length !== expected.size ||
    packed.some(({ path, size }) => expected.get(path) !== size)
  ) {
    throw new StorageError('write', 'The zip lacks some of its files');
  }
  return { uri: cache.uriOf(zip.path), omitted: { ...omitted, records: unreadable + unsound } };
}
