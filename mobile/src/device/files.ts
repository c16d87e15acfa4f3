/**
 * One of the app's own folders. Paths are relative to it, because iOS moves the folder on every
 * update, and are plain ASCII. Writing makes the parent folders.
 */
export interface Folder {
  /** An address for an image view, the resizer, an upload or the share sheet. Never store it. */
  uriOf(path: string): string;
  /** Copies a file from outside the folder, such as a picker's result, to a path not yet in use. */
  copyIn(uri: string, path: string): Promise<void>;
  /** In bytes, or null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The names of the files in a subfolder; none when it is missing. */
  list(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Gives fewer bytes than asked at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a subfolder and all in it. One that is missing is no error. */
  remove(path: string): Promise<void>;
}

export interface PickedFile {
  /** A temporary file that `Folder.copyIn` can read. */
  uri: string;
  name: string;
  size: number | null;
}

export interface DocumentPicker {
  /** Null when the user cancels. */
  pick(kind: 'zip' | 'table'): Promise<PickedFile | null>;
}

export interface ShareSheet {
  /** Offers files of the cache folder to other apps. Rejects only when the sheet can't open. */
  share(uris: string[], mimeType: string): Promise<'shared' | 'cancelled'>;
}
