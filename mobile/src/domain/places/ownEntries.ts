import { GENRES } from '@hanken/contract';
import { z } from 'zod';
import { textField } from '../fields';
import { isTimeZone } from '../time';

export const NAME_LIMIT = 80;

// No catalog id has a colon, so an update can never collide with one of these.
const OWN_PREFIX = 'own:';

export function ownId(uuid: string): string {
  return OWN_PREFIX + uuid;
}

export function isOwn(id: string): boolean {
  return id.startsWith(OWN_PREFIX);
}

const id = z.string().startsWith(OWN_PREFIX);
const name = textField(NAME_LIMIT, 'rules.nameTooLong').min(1, 'rules.nameMissing');

export const ownParkInputSchema = z.object({ name });
export const ownAttractionInputSchema = z.object({ name, genre: z.enum(GENRES) });
export type OwnAttractionInput = z.infer<typeof ownAttractionInputSchema>;

/** Parks and attractions that the user added because the catalog lacked them. */
export const ownEntriesSchema = z.compile(
  z.object({
    parks: z.array(ownParkInputSchema.extend({ id, timeZone: z.string().refine(isTimeZone) })),
    attractions: z.array(ownAttractionInputSchema.extend({ id, parkId: z.string().min(1) })),
    /** The catalog id that each merged entry became. A merged entry is in neither list. */
    merges: z.record(id, z.string().min(1)),
  }),
);
export type OwnEntries = z.infer<typeof ownEntriesSchema>;

export const NO_OWN_ENTRIES: OwnEntries = { parks: [], attractions: [], merges: {} };
