import { z } from 'zod';
import { tagSchema } from './auth';
import { LIMITS } from './limits';

/**
 * The random id that the phone gave a photo. It is a secret, which the server neither stores nor
 * shows: knowing it is the right to withdraw the photo, so that needs no token. An id is spent
 * once withdrawn; to share the same picture again, upload it under a new one.
 */
export const photoIdSchema = z.uuid().toLowerCase();

/** A photo's public name. */
export const photoKeySchema = z.string().regex(/^p\/[0-9a-f]+$/);

/** The multipart field that holds the file: a JPEG, PNG or WebP. */
export const PHOTO_FIELD = 'photo';

/** The other multipart fields. */
export const uploadRequestSchema = z.object({
  /** Makes a retry harmless. A photo sent with none goes only when its account is deleted. */
  id: photoIdSchema.optional(),
  parkId: z.string().min(1),
  /** The visit's date, in its park's zone. */
  takenOn: z.iso.date(),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadedSchema = z.object({ key: photoKeySchema });
export type Uploaded = z.infer<typeof uploadedSchema>;

export const communityPhotoSchema = z.object({
  key: photoKeySchema,
  parkId: uploadRequestSchema.shape.parkId,
  takenOn: uploadRequestSchema.shape.takenOn,
  width: z.int().positive(),
  height: z.int().positive(),
  tag: tagSchema,
});
export type CommunityPhoto = z.infer<typeof communityPhotoSchema>;

export const dailyPhotosSchema = z.array(communityPhotoSchema);

export const photoIdsSchema = z.object({
  ids: z.array(photoIdSchema).min(1).max(LIMITS.idsPerRequest),
});
export type PhotoIds = z.infer<typeof photoIdsSchema>;

/** `hidden` waits for a moderator. `removed` is any id whose photo the server doesn't hold. */
export const takedownsSchema = z.record(z.string(), z.enum(['hidden', 'removed']));
export type Takedowns = z.infer<typeof takedownsSchema>;
export type Takedown = Takedowns[string];

export const REPORT_REASONS = ['offensive', 'privacy', 'copyright', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Anyone's report reaches the moderators. Only those sent with a token count toward hiding. */
export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
