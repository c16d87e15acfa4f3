import { createHmac, hash } from 'node:crypto';

export function digest(text: string): string {
  return hash('sha256', text);
}

/** For values so few that a plain digest could be reversed by trying them all. */
export function keyedDigest(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
