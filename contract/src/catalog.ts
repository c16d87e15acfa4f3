import { z } from 'zod';

export const GENRES = ['coaster', 'flat', 'water', 'dark', 'show', 'kids', 'other'] as const;
export type Genre = (typeof GENRES)[number];

const name = z.string().min(1);
const year = z.int().min(1500).max(2200);
const figure = z.number().positive();

export const parkSchema = z.object({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  /** The English name. */
  name,
  nameJa: name,
  /** How the Japanese name is read, in hiragana. */
  reading: name,
  /** Nicknames and former names. */
  aliases: z.array(name),
  country: z.string().regex(/^[A-Z]{2}$/),
  /** In Japan a prefecture's ISO code (`JP-13`); elsewhere a region's English name. */
  region: name,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone: name,
  genreTags: z.array(name),
  closed: z.boolean(),
  closedYear: year.nullable(),
});
export type CatalogPark = z.infer<typeof parkSchema>;

export const attractionSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+\.[a-z0-9-]+$/),
  parkId: parkSchema.shape.id,
  name,
  nameJa: name.nullable(),
  reading: name.nullable(),
  aliases: z.array(name),
  genre: z.enum(GENRES),
  speedKmh: figure.nullable(),
  heightM: figure.nullable(),
  lengthM: figure.nullable(),
  openedYear: year.nullable(),
  closed: z.boolean(),
});
export type CatalogAttraction = z.infer<typeof attractionSchema>;

export const catalogSchema = z.object({
  version: z.int().nonnegative(),
  parks: z.array(parkSchema),
  attractions: z.array(attractionSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;

/** `since` is the version that the phone already has. */
export const catalogQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;
