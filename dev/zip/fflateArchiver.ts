import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ArchiveEntry, Archiver, FileRef, Watch } from '../../mobile/src/device/archiver';

const END_OF_DIRECTORY = 0x06054b50;

async function readWhole({ folder, path }: FileRef): Promise<Uint8Array> {
  return folder.readBytes(path, 0, (await folder.sizeOf(path)) ?? 0);
}

function advance({ signal, onProgress }: Watch, fraction: number): void {
  if (signal?.aborted) {
    throw new Error('Operation cancelled');
  }
  onProgress?.(fraction);
}

/** The phone's libraries check every entry against these. fflate neither checks nor shows them. */
function declaredChecksums(zip: Uint8Array): Set<number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const short = (offset: number): number => view.getUint16(offset, true);
  let end = zip.length - 22;
  while (view.getUint32(end, true) !== END_OF_DIRECTORY) {
    end -= 1;
  }
  const checksums = new Set<number>();
  let at = view.getUint32(end + 16, true);
  for (let left = short(end + 10); left > 0; left--) {
    checksums.add(view.getInt32(at + 16, true));
    at += 46 + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return checksums;
}

function checksumOf(bytes: Uint8Array): number {
  const entry = Object.assign(new ZipPassThrough(''), { ondata: () => undefined });
  entry.push(bytes, true);
  return entry.crc;
}

/** Real zip files with no native code. Unlike a phone's, they must fit in memory. */
export const fflateArchiver: Archiver = {
  async pack(files, target, { compress, ...watch }) {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    for (const [index, file] of files.entries()) {
      const name = file.path.slice(file.path.lastIndexOf('/') + 1);
      const entry = compress ? new ZipDeflate(name) : new ZipPassThrough(name);
      zip.add(entry);
      entry.push(await readWhole(file), true);
      advance(watch, (index + 1) / files.length);
    }
    zip.end();
    const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    await target.folder.appendBytes(target.path, bytes);
  },

  async list(zip) {
    const entries: ArchiveEntry[] = [];
    unzipSync(await readWhole(zip), {
      filter({ name, originalSize }) {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return entries;
  },

  async unpack(zip, paths, into, watch = {}) {
    const bytes = await readWhole(zip);
    const wanted = new Set(paths);
    const files = Object.entries(unzipSync(bytes, { filter: ({ name }) => wanted.has(name) }));
    const checksums = declaredChecksums(bytes);
    for (const [index, [name, content]] of files.entries()) {
      if (!checksums.has(checksumOf(content))) {
        throw new Error(`Wrong checksum for ${name}`);
      }
      await into.folder.writeText(`${into.path}/${name}`, '');
      await into.folder.appendBytes(`${into.path}/${name}`, content);
      advance(watch, (index + 1) / files.length);
    }
  },
};
