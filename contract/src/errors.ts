import { z } from 'zod';

/** The HTTP status of each error. A 401 always means that the bearer token was refused. */
export const ERROR_STATUS = {
  invalid_request: 400,
  /** Malformed, or refused by the mail server. */
  invalid_email: 400,
  /** The code can be tried again. */
  wrong_code: 400,
  /** Too old, used, out of tries or never sent: ask for a new one. */
  expired_code: 400,
  not_an_image: 400,
  unknown_park: 400,
  impossible_date: 400,
  unauthorized: 401,
  account_banned: 403,
  not_found: 404,
  /** Another account shared a photo under this id. */
  photo_id_taken: 409,
  /** This id was withdrawn or removed, and can never be uploaded again. */
  photo_withdrawn: 410,
  body_too_large: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  too_many_codes: 429,
  too_many_photos: 429,
  too_many_requests: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every 4xx and 5xx. */
export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for developers. The app words its own from `code`. */
  message: z.string(),
  /** With a 429 or 503: the same as the `Retry-After` header. */
  retryAfterSeconds: z.int().positive().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
