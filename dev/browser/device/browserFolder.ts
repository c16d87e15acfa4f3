import { openDB } from 'idb';
import type { Folder } from '../../../mobile/src/device/files';
import { createUri, readUri } from './fileUris';

const FILES = 'files';

/** A folder in IndexedDB. `uriOf` can't wait, so a handle to each file is held from the start. */
export async function openFolder(name: string): Promise<Folder> {
  const db = await openDB(name, 1, {
    upgrade: created => created.createObjectStore(FILES, { keyPath: 'path' }),
  });
  const files = new Map<string, File>((await db.getAll(FILES)).map(row => [row.path, row.file]));
  const uris = new Map<string, string>();

  function uriOf(path: string): string {
    const uri = uris.get(path) ?? createUri(() => files.get(path));
    uris.set(path, uri);
    return uri;
  }

  function read(path: string): File {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return file;
  }

  async function write(path: string, parts: BlobPart[], type?: string): Promise<void> {
    const file = new File(parts, path.slice(path.lastIndexOf('/') + 1), { type });
    await db.put(FILES, { path, file });
    files.set(path, file);
    uris.delete(path);
  }

  function pathsIn(folder: string): { path: string; name: string }[] {
    const prefix = folder && folder.replace(/\/?$/, '/');
    return [...files.keys()]
      .filter(path => path.startsWith(prefix))
      .map(path => ({ path, name: path.slice(prefix.length) }));
  }

  return {
    uriOf,
    async copyIn(uri, path) {
      if (files.has(path)) {
        throw new Error(`EEXIST: file already exists, ${path}`);
      }
      // A picked file is only a reference to the user's own, which may be moved or changed.
      const source = readUri(uri);
      await write(path, [await source.arrayBuffer()], source.type);
    },
    sizeOf: async path => files.get(path)?.size ?? null,
    list: async path =>
      pathsIn(path)
        .map(entry => entry.name)
        .filter(entry => !entry.includes('/')),
    readText: async path => read(path).text(),
    writeText: (path, text) => write(path, [text]),
    async readBytes(path, offset, length) {
      const part = read(path).slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
    appendBytes: (path, bytes) => write(path, [files.get(path) ?? '', bytes.slice()]),
    async remove(path) {
      for (const removed of [path, ...pathsIn(path).map(entry => entry.path)]) {
        await db.delete(FILES, removed);
        URL.revokeObjectURL(uris.get(removed) ?? '');
        uris.delete(removed);
        files.delete(removed);
      }
    },
  };
}
