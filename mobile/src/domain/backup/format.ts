import { z } from 'zod';
import { badgeRecordSchema } from '../badges/earned';
import { NO_OWN_ENTRIES, ownEntriesSchema } from '../places/ownEntries';
import { creditsSchema } from '../progress/credits';
import { Refusal } from '../refusal';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings';
import { photoPath } from '../visits/photoPaths';
import { visitSchema, type Visit } from '../visits/visit';

// docs/data.md describes this format. Raising its version needs a new frozen fixture.
export const FORMAT = { format: 'hanken-backup', version: 1 } as const;

export const MANIFEST_NAME = 'hanken.json';
export const pageName = (index: number): string => `visits-${index + 1}.json`;
export const photoName = (photoId: string): string => `${photoId}.jpg`;

/** Pro and the consent to share photos belong to a purchase and an account, not to a log. */
export const portableSettingsSchema = settingsSchema.pick({
  language: true,
  themeColor: true,
  dailyPhotosEnabled: true,
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;

/** All that a backup holds beside the visits and their photos. */
const extrasSchema = badgeRecordSchema.extend({
  credits: creditsSchema,
  ownEntries: ownEntriesSchema,
  settings: portableSettingsSchema,
});
export type Extras = z.infer<typeof extrasSchema>;

export const NO_EXTRAS: Extras = {
  earnedBadges: [],
  credits: {},
  ownEntries: NO_OWN_ENTRIES,
  settings: portableSettingsSchema.parse(DEFAULT_SETTINGS),
};

const count = z.int().nonnegative();

/** What the phone had and a backup lacks: records that would not open, and lost photo files. */
const omittedSchema = z.object({ records: count, photos: count });
export type Omitted = z.infer<typeof omittedSchema>;

const headSchema = z.object({ format: z.literal(FORMAT.format), version: z.int().positive() });

const manifestSchema = headSchema.extend({
  createdAt: z.iso.datetime(),
  pages: count,
  visits: count,
  omitted: omittedSchema,
  extras: extrasSchema,
  /** On a snapshot only. The serial tells the newer of two, whatever the clock did. */
  snapshot: z.object({ serial: count, stamp: z.string() }).optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(json: unknown): Manifest {
  const head = headSchema.safeParse(json).data;
  if (!head) {
    throw new Refusal('backupFile.foreign');
  }
  if (head.version > FORMAT.version) {
    throw new Refusal('backupFile.tooNew');
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) {
    throw new Refusal('backupFile.damaged');
  }
  return manifest;
}

/** The visit, or null when it is not one that the app could have written. */
export function parseVisit(json: unknown): Visit | null {
  const visit = visitSchema.safeParse(json).data;
  if (!visit) {
    return null;
  }
  const { id, parkId, rides, meals, notes, photos } = visit;
  const records = [...rides, ...meals, ...notes, ...photos];
  const isSound =
    records.every(record => record.visitId === id) &&
    new Set(records.map(record => record.id)).size === records.length &&
    photos.every(photo => photo.localUri === photoPath(photo.id)) &&
    // These ids become the keys of tallies.
    !(parkId in Object.prototype) &&
    !rides.some(ride => ride.attractionId in Object.prototype);
  return isSound ? visit : null;
}
