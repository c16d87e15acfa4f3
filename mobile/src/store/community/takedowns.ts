import { LIMITS, takedownsSchema, type Takedown } from '@hanken/contract';
import { debounce, isEqual, omit } from 'es-toolkit';
import { MINUTE } from '../../domain/time';
import type { Online } from '../account/online';
import { createRecordStore } from '../recordStore';
import { openOnce } from './openOnce';

const ASK_EVERY = 5 * MINUTE;

interface Takedowns {
  /** What the server last said of an upload. Undefined while it is on show, or will be. */
  of(uploadId: string): Takedown | undefined;
  /** Asks the server in the background, unless it was asked a moment ago. */
  check(uploadId: string): Promise<void>;
}

/** A shared photo can be hidden by reports, or removed by a moderator or from elsewhere. */
export function createTakedowns(online: Online, onChange: () => void): Takedowns {
  const known = createRecordStore(online, 'takenDown', takedownsSchema, {});
  const open = openOnce(known);
  const askedAt = new Map<string, number>();
  const toAsk = new Set<string>();
  known.subscribe(onChange);

  const ask = online.background.add(async () => {
    const ids = [...toAsk].slice(0, LIMITS.idsPerRequest);
    if (ids.length === 0) {
      return;
    }
    const answer = await online.backend.takedowns(ids);
    await known.update(before => {
      const after = { ...omit(before, ids), ...answer };
      return isEqual(after, before) ? before : after;
    });
    ids.forEach(id => toAsk.delete(id));
    return 0;
  });
  // So that all the photos of a screen go in one request.
  const askSoon = debounce(ask, 0);

  return {
    of: uploadId => known.getState()[uploadId],

    async check(uploadId) {
      if (Math.abs(Date.now() - (askedAt.get(uploadId) ?? 0)) >= ASK_EVERY) {
        await open();
        askedAt.set(uploadId, Date.now());
        toAsk.add(uploadId);
        askSoon();
      }
    },
  };
}
