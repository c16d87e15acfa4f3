import { attractionSchema, catalogSchema, parkSchema, type Catalog } from '@hanken/contract';
import { chunk, delay } from 'es-toolkit';
import { z } from 'zod';

const ENTRIES_PER_SLICE = 200;

const outlineSchema = catalogSchema.extend({
  parks: z.custom<unknown[]>(Array.isArray),
  attractions: z.custom<unknown[]>(Array.isArray),
});

async function parseInSlices<T>(schema: z.ZodType<T>, entries: unknown[]): Promise<T[]> {
  const parsed: T[] = [];
  for (const slice of chunk(entries, ENTRIES_PER_SLICE)) {
    await delay(0);
    parsed.push(...slice.map(entry => schema.parse(entry)));
  }
  return parsed;
}

/** Validates a download a slice at a time, so that a tap never waits for the whole of it. */
export async function readCatalog(data: unknown): Promise<Catalog> {
  const { version, parks, attractions } = outlineSchema.parse(data);
  return {
    version,
    parks: await parseInSlices(parkSchema, parks),
    attractions: await parseInSlices(attractionSchema, attractions),
  };
}
