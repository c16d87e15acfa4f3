import type { Folder } from './files';

/** A file or a subfolder in one of the app's folders. */
export interface FileRef {
  folder: Folder;
  path: string;
}

export interface ArchiveEntry {
  /** As the zip spells it, however unsafe. A folder's ends in a slash. */
  path: string;
  /** In bytes, once unpacked. */
  size: number;
}

/** How long work is followed and stopped. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/**
 * Zip files of any size, whose bytes never pass through JavaScript. Work that is stopped rejects,
 * once it has let go of its files.
 */
export interface Archiver {
  /** Each file goes in under its bare name. The zip's folder must exist, and the zip must not. */
  pack(files: FileRef[], zip: FileRef, options: Watch & { compress: boolean }): Promise<void>;
  /** Rejects a file that is no whole zip. */
  list(zip: FileRef): Promise<ArchiveEntry[]>;
  /** Unpacks those entries, and perhaps the others too. Rejects when a checksum is wrong. */
  unpack(zip: FileRef, paths: string[], into: FileRef, watch?: Watch): Promise<void>;
}
