import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Folder } from '../files';

export function createFolder(root: string): Folder {
  const absolute = (path: string): string => `${root}/${path}`;

  async function withParents(path: string): Promise<string> {
    const file = absolute(path);
    await fs.mkdir(file.slice(0, file.lastIndexOf('/')));
    return file;
  }

  return {
    uriOf: path => `file://${encodeURI(absolute(path))}`,

    async sizeOf(path) {
      return (await fs.exists(absolute(path))) ? (await fs.stat(absolute(path))).size : null;
    },

    async copyIn(uri, path) {
      // The library drops `file://` without decoding the rest, and takes `content://` as it is.
      const source = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
      await fs.copyFile(source, await withParents(path));
    },

    async list(path) {
      const entries = (await fs.exists(absolute(path))) ? await fs.readDir(absolute(path)) : [];
      return entries.filter(entry => entry.isFile()).map(entry => entry.name);
    },

    readText: path => fs.readFile(absolute(path), 'utf8'),

    async writeText(path, text) {
      await fs.writeFile(await withParents(path), text, 'utf8');
    },

    async readBytes(path, offset, length) {
      const { size } = await fs.stat(absolute(path));
      const wanted = Math.min(length, size - offset);
      // Android rejects a read at the end of the file, and iOS takes a length of 0 for all of it.
      return wanted > 0
        ? toByteArray(await fs.read(absolute(path), wanted, offset, 'base64'))
        : new Uint8Array();
    },

    async appendBytes(path, bytes) {
      await fs.appendFile(await withParents(path), fromByteArray(bytes), 'base64');
    },

    async remove(path) {
      try {
        await fs.unlink(absolute(path));
      } catch (error) {
        if (await fs.exists(absolute(path))) {
          throw error;
        }
      }
    },
  };
}
