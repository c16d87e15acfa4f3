import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { SHEET_LIMITS } from './limits';
import { SheetError, type Pace } from './sheet';

/** Deflate packs a thousandfold at most, which bounds what one step can unpack. */
const PIECE_BYTES = 8192;
/** Pictures, charts, pivot caches and the like stay packed. */
const NEEDED = /^xl\/(_rels\/[^/]+\.rels|(worksheets\/)?(?!calcChain)[^/]+\.xml)$/;

function refusingDamage(step: () => unknown): void {
  try {
    step();
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError('not-workbook');
  }
}

/** The size that the zip's directory gives for each needed file. */
function declaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  refusingDamage(() =>
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (NEEDED.test(name)) {
          sizes.set(name, originalSize);
        }
        return false;
      },
    }),
  );
  return sizes;
}

/**
 * A workbook's XML files by path, one character a byte. Too large a workbook is refused before any
 * of it is unpacked, and one that lies about its size as soon as that shows.
 */
export async function unpack(bytes: Uint8Array, pace: Pace): Promise<Record<string, string>> {
  const sizes = declaredSizes(bytes);
  if ([...sizes.values()].reduce((total, size) => total + size, 0) > SHEET_LIMITS.bytes) {
    throw new SheetError('too-large');
  }
  const files: Record<string, string> = {};
  const zip = new Unzip(file => {
    const size = sizes.get(file.name);
    if (size === undefined) {
      return;
    }
    files[file.name] ??= '';
    file.ondata = (error, data) => {
      if (error || files[file.name].length + data.length > size) {
        throw new SheetError('not-workbook');
      }
      files[file.name] += strFromU8(data, true);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = Math.min(start + PIECE_BYTES, bytes.length);
    refusingDamage(() => zip.push(bytes.subarray(start, end), end === bytes.length));
    await pace(end / bytes.length);
  }
  return files;
}
