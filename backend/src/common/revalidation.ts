import type { Response } from 'express';

/**
 * Lets caches keep an answer if they ask again before each use, and sends a 304 to one that holds
 * it. Express's own check is skipped by `fetch`, which adds `no-cache` to a conditional request.
 */
export function answerUnchanged(
  response: Response,
  etag: string,
  scope: 'public' | 'private',
): boolean {
  response.setHeader('Cache-Control', `${scope}, no-cache`).setHeader('ETag', etag);
  const unchanged = response.req.headers['if-none-match']?.includes(etag) ?? false;
  if (unchanged) {
    response.status(304).end();
  }
  return unchanged;
}
