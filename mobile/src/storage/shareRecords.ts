import { shareSchema, type Share } from '../domain/community/shares';
import type { Fault } from './envelope';
import type { Records } from './records';

const PREFIX = 'sharing/';
const SHARES = `${PREFIX}photo/`;
const WITHDRAWALS = `${PREFIX}withdrawal/`;

export const shareKey = (photoId: string): string => SHARES + photoId;

/** The key says it all, so a withdrawal outlives its photo and holds nothing about it. */
export const withdrawalKey = (uploadId: string): string => WITHDRAWALS + uploadId;

interface StoredShares {
  /** By the photo's id. */
  shares: [string, Share][];
  withdrawals: string[];
  faults: Record<string, Fault>;
}

export async function readShares(records: Records): Promise<StoredShares> {
  const keys = await records.keys(PREFIX);
  const idsUnder = (prefix: string): string[] =>
    keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  const photoIds = idsUnder(SHARES);
  const read: StoredShares = { shares: [], withdrawals: idsUnder(WITHDRAWALS), faults: {} };
  (await records.read(photoIds.map(shareKey))).forEach((stored, index) => {
    const share = stored.state === 'ok' ? shareSchema.safeParse(stored.data).data : undefined;
    if (share) {
      read.shares.push([photoIds[index], share]);
    } else if (stored.state !== 'missing') {
      read.faults[shareKey(photoIds[index])] = stored.state === 'newer' ? 'newer' : 'unreadable';
    }
  });
  return read;
}
