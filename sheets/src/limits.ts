// An entry point of its own, so that the app's texts can name these without loading the readers.

const MAX_MEGABYTES = 100;

/** A workbook's size is that of its unpacked tables. */
export const SHEET_LIMITS = {
  megabytes: MAX_MEGABYTES,
  bytes: MAX_MEGABYTES * 1_000_000,
  rows: 600_000,
} as const;
