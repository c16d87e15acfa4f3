import { LIMITS } from '@hanken/contract';
import { z } from 'zod';
import { isRefusal } from '../../api/backendError';
import { pauseLeft, pauseSchema } from '../../domain/community/pause';
import {
  failureOf,
  remoteKeyOf,
  type QueuedShare,
  type Share,
  type SharedPhoto,
  type Wait,
} from '../../domain/community/shares';
import type { Account } from '../../domain/community/signIn';
import type { Online } from '../account/online';
import { createRecordStore } from '../recordStore';
import { openOnce } from './openOnce';
import { setRemoteKeys } from './remoteKeys';
import type { ShareBook } from './shareBook';

/** By an account's tag. */
const pausesSchema = z.record(z.string(), pauseSchema);

interface Uploader {
  wake(): void;
  /** Null while the photo is on its way. */
  waitOf(share: QueuedShare): Wait | null;
}

interface Listeners {
  onChange(): void;
  /** For queued photos that the log no longer holds. */
  onGone(photos: SharedPhoto[]): Promise<void>;
}

/** Sends the signed-in account's queued photos, one at a time. */
export function createUploader(
  online: Online,
  book: ShareBook,
  { onChange, onGone }: Listeners,
): Uploader {
  const { backend, background, session, settings, log, photoFiles, device } = online;
  const pauses = createRecordStore(online, 'uploadPauses', pausesSchema, {});
  const openPauses = openOnce(pauses);
  let sending: QueuedShare | null = null;

  const pauseOf = (tag: string): number => pauseLeft(pauses.getState()[tag], Date.now());

  function sender(): Account | null {
    return settings.getState().sharePhotosOptIn ? session.getState().account : null;
  }

  function nextOf({ tag }: Account): [string, QueuedShare] | undefined {
    for (const entry of book.queue) {
      if (entry[1].tag === tag) {
        return entry;
      }
    }
  }

  async function send(account: Account, photoId: string, share: QueuedShare): Promise<void> {
    const { uploadId, visitId, tag } = share;
    // The user can withdraw or delete the photo during any of the waits below.
    const isWanted = (): boolean => book.queue.get(photoId) === share;
    const settle = (outcome: Share): Promise<void> =>
      book.update(photoId, () => (isWanted() ? outcome : undefined));

    await log.load([visitId]);
    const visit = log.visit(visitId);
    const photo = visit?.photos.find(({ id }) => id === photoId);
    if (!visit || !photo) {
      return onGone([{ id: photoId, visitId, sharedRemoteKey: null }]);
    }
    const image = await device.imageResizer
      .shrink(photoFiles.uriOf(photo), LIMITS.photoLongEdge)
      .catch(() => null);
    if (!image) {
      return settle({ ...share, state: 'failed', failure: 'unreadable' });
    }
    if (!isWanted() || sender() !== account) {
      return;
    }

    try {
      const fields = { id: uploadId, parkId: visit.parkId, takenOn: visit.date };
      const key = await session.callAs(account, token => backend.upload(token, fields, image.uri));
      await setRemoteKeys(log, [visitId], ({ id }) =>
        id === photoId && isWanted() ? remoteKeyOf(key, photoId, uploadId) : undefined,
      );
      await settle({ ...share, state: 'shared' });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (error.status === 429) {
        const pause = { from: Date.now(), ms: error.retryAfterMs };
        await pauses.update(others => ({ ...others, [tag]: pause }));
      }
      await settle({ ...share, state: 'failed', failure: failureOf(error.code) });
    }
  }

  function setSending(share: QueuedShare | null): void {
    sending = share;
    onChange();
  }

  const wake = background.add(async () => {
    const account = sender();
    if (!account) {
      return;
    }
    await openPauses();
    await book.load();
    const next = nextOf(account);
    if (!next) {
      return;
    }
    if (pauseOf(account.tag) === 0) {
      setSending(next[1]);
      await send(account, ...next).finally(() => {
        book.sendToBack(next[0]);
        setSending(null);
      });
    }
    return pauseOf(account.tag);
  });
  session.subscribe(wake);
  pauses.subscribe(onChange);

  return {
    wake,

    waitOf(share) {
      const { account } = session.getState();
      if (account?.tag !== share.tag) {
        return account ? 'otherAccount' : 'signIn';
      }
      if (!background.connection.getState().isOnline) {
        return 'offline';
      }
      if (pauseOf(share.tag) > 0) {
        return 'limit';
      }
      return share === sending ? null : 'turn';
    },
  };
}
