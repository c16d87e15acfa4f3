import { photoIdSchema, tagSchema, type ErrorCode, type Takedown } from '@hanken/contract';
import { z } from 'zod';
import type { Photo } from '../visits/visit';

const failureSchema = z.enum([
  'unreadable',
  'signedOut',
  'limit',
  'banned',
  'date',
  'park',
  'spent',
  'refused',
]);
type Failure = z.infer<typeof failureSchema>;

const FAILURES: Partial<Record<ErrorCode, Failure>> = {
  not_an_image: 'unreadable',
  unauthorized: 'signedOut',
  too_many_photos: 'limit',
  too_many_requests: 'limit',
  account_banned: 'banned',
  impossible_date: 'date',
  unknown_park: 'park',
  photo_withdrawn: 'spent',
  photo_id_taken: 'spent',
};

export function failureOf(code: ErrorCode | undefined): Failure {
  return (code && FAILURES[code]) ?? 'refused';
}

const uploadSchema = z.object({
  /** What the server knows the photo by: its own id, or a new one once that was withdrawn. */
  uploadId: z.uuid(),
  visitId: z.uuid(),
  /** The account that chose to share it. No other may send it. */
  tag: tagSchema,
  queuedAt: z.number(),
});

/** Where a photo that the user once chose to share now stands. */
export const shareSchema = z.discriminatedUnion('state', [
  uploadSchema.extend({ state: z.literal('queued') }),
  uploadSchema.extend({ state: z.literal('shared') }),
  uploadSchema.extend({ state: z.literal('failed'), failure: failureSchema }),
  uploadSchema.pick({ uploadId: true }).extend({ state: z.literal('withdrawn') }),
]);
export type Share = z.infer<typeof shareSchema>;
export type QueuedShare = Extract<Share, { state: 'queued' }>;

export type SharedPhoto = Pick<Photo, 'id' | 'visitId' | 'sharedRemoteKey'>;

const ID_MARK = '#';

/**
 * What goes in `sharedRemoteKey`. A backup holds only the photo, so one that was shared under a
 * second id carries that id too, and can still be withdrawn from another phone.
 */
export function remoteKeyOf(key: string, photoId: string, uploadId: string): string {
  return uploadId === photoId ? key : key + ID_MARK + uploadId;
}

/** Null when the server can't have the photo. A queued one may have arrived with its answer lost. */
export function idToWithdraw(photo: SharedPhoto, share: Share | undefined): string | null {
  if (share && share.state !== 'withdrawn') {
    return share.uploadId;
  }
  if (photo.sharedRemoteKey === null) {
    return null;
  }
  const id = photoIdSchema.safeParse(photo.sharedRemoteKey.split(ID_MARK)[1]).data ?? photo.id;
  return id === share?.uploadId ? null : id;
}

/** Why a queued photo has not gone yet. */
export type Wait = 'signIn' | 'otherAccount' | 'offline' | 'limit' | 'turn';

export type ChosenStatus =
  | { state: 'withdrawing' | 'sending' | Takedown }
  /** A backup can't tell whether the photo was withdrawn after it was made. */
  | { state: 'shared'; knownFrom?: 'backup' }
  | { state: 'waiting'; wait: Wait }
  | { state: 'failed'; failure: Failure };

export type ShareStatus = ChosenStatus | { state: 'private' };

/** A hidden photo is still there, and a moderator may show it again. */
export function isOnServer({ state }: ShareStatus): boolean {
  return state === 'shared' || state === 'hidden';
}
