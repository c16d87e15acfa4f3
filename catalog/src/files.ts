import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { z } from 'zod';
import type { Fault } from './fault';

export interface BuiltFile<T> {
  /** Null if the file is missing, or damaged as `faults` then says. */
  value: T | null;
  faults: Fault[];
}

export async function readIfPresent(file: string): Promise<Buffer | null> {
  try {
    return await readFile(file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** Reads one of the JSON files that `build` writes. */
export async function readBuiltFile<T>(file: string, schema: z.ZodType<T>): Promise<BuiltFile<T>> {
  const bytes = await readIfPresent(file);
  try {
    return { value: bytes && schema.parse(JSON.parse(bytes.toString().trim())), faults: [] };
  } catch {
    const message = 'is damaged; restore it from git, since only `catalog build` should write it';
    return { value: null, faults: [{ file: path.basename(file), row: null, message }] };
  }
}
