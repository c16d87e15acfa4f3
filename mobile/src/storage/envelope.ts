/** The version of every stored record. Raising it needs a migration and a frozen fixture. */
const STORAGE_VERSION = 1;

// At three bytes a character this is under 500 KB. Android can't read back a value above 2 MB.
const PART_LENGTH = 160_000;

export type Fault = 'unreadable' | 'newer';

export type Stored<T = unknown> = { state: 'ok'; data: T } | { state: 'missing' | Fault };

interface Sealed {
  head: string;
  /** Empty unless the record is too long for one value, when the head only counts these. */
  parts: string[];
}

function isHighSurrogate(code: number): boolean {
  return code >= 0xd800 && code <= 0xdbff;
}

export function seal(data: unknown): Sealed {
  const text = JSON.stringify({ v: STORAGE_VERSION, data });
  if (text.length <= PART_LENGTH) {
    return { head: text, parts: [] };
  }
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of an emoji would not survive the trip to native code.
    const end =
      start + PART_LENGTH - Number(isHighSurrogate(text.charCodeAt(start + PART_LENGTH - 1)));
    parts.push(text.slice(start, end));
    start = end;
  }
  return { head: JSON.stringify({ v: STORAGE_VERSION, parts: parts.length }), parts };
}

/** Gives the record, or the number of parts to join and open instead. Null data is a deletion. */
export function unseal(text: string | null | undefined): Stored | number {
  if (text === null || text === undefined) {
    return { state: 'missing' };
  }
  try {
    const { v, data, parts } = JSON.parse(text);
    if (v > STORAGE_VERSION) {
      return { state: 'newer' };
    }
    if (v === STORAGE_VERSION && Number.isInteger(parts)) {
      return parts;
    }
    if (v === STORAGE_VERSION && data !== undefined) {
      return data === null ? { state: 'missing' } : { state: 'ok', data };
    }
    return { state: 'unreadable' };
  } catch {
    return { state: 'unreadable' };
  }
}
