import { sumBy } from 'es-toolkit';
import { Refusal } from '../refusal';
import { MANIFEST_NAME } from './format';

export const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

/** The sizes are those once unpacked. A twenty-year log is 11 MB, without its photos. */
export const BACKUP_LIMITS = {
  files: 100_000,
  bytes: 256 * GIGABYTE,
  logBytes: 400 * MEGABYTE,
  fileBytes: 64 * MEGABYTE,
} as const;

export interface Layout {
  /** Empty, or the folder that a computer wrapped the files in when it zipped them again. */
  root: string;
  /** In bytes, by the name under `root`. */
  sizes: ReadonlyMap<string, number>;
}

const LEAVES_FOLDER = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export function tooLarge(): Refusal {
  return new Refusal('backupFile.tooLarge', {
    gigabytes: BACKUP_LIMITS.bytes / GIGABYTE,
    files: BACKUP_LIMITS.files,
    fileMegabytes: BACKUP_LIMITS.fileBytes / MEGABYTE,
    logMegabytes: BACKUP_LIMITS.logBytes / MEGABYTE,
  });
}

/** Judges a zip by its table of contents, before any of it is unpacked. */
export function layoutOf(entries: readonly { path: string; size: number }[]): Layout {
  if (entries.some(({ path }) => LEAVES_FOLDER.test(path))) {
    throw new Refusal('backupFile.unsafe');
  }
  const manifests = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_NAME}`));
  if (manifests.length === 0) {
    throw new Refusal('backupFile.foreign');
  }
  if (manifests.length > 1) {
    throw new Refusal('backupFile.several');
  }
  if (
    entries.length > BACKUP_LIMITS.files ||
    entries.some(({ size }) => size > BACKUP_LIMITS.fileBytes) ||
    sumBy(entries, ({ size }) => size) > BACKUP_LIMITS.bytes ||
    sumBy(entries, ({ path, size }) => (path.endsWith('.json') ? size : 0)) > BACKUP_LIMITS.logBytes
  ) {
    throw tooLarge();
  }
  const root = manifests[0].path.slice(0, -MANIFEST_NAME.length);
  const inside = entries.filter(({ path }) => path.startsWith(root));
  return { root, sizes: new Map(inside.map(({ path, size }) => [path.slice(root.length), size])) };
}
