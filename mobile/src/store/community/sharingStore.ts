import { LIMITS } from '@hanken/contract';
import { chunk, noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  idToWithdraw,
  isOnServer,
  type Share,
  type SharedPhoto,
  type ShareStatus,
} from '../../domain/community/shares';
import { Refusal } from '../../domain/refusal';
import type { Visit } from '../../domain/visits/visit';
import { withdrawalKey } from '../../storage/shareRecords';
import type { Online } from '../account/online';
import type { ReadonlyStore } from '../recordStore';
import { setRemoteKeys } from './remoteKeys';
import { ShareBook } from './shareBook';
import { createTakedowns } from './takedowns';
import { createUploader } from './uploader';

export interface SharingState {
  /** A new function whenever its answer for any photo may have changed. */
  statusOf(photo: SharedPhoto): ShareStatus;
  count(state: Share['state']): number;
}

export interface SharingStore extends ReadonlyStore<SharingState> {
  /** Until this has run, only the photos that are already shared are known. */
  load(): Promise<void>;
  /** For a photo in view: loads, and if it is shared, asks the server whether it still is. */
  check(photo: SharedPhoto): Promise<void>;
  /** Opting in shares nothing by itself. Opting out empties the queue, and leaves what is shared. */
  setOptIn(isOn: boolean): Promise<void>;
  /** False at a park of the user's own, which is private. */
  canShareFrom(visit: Visit): boolean;
  /** Queues the photo, or queues a failed one again. */
  share(visit: Visit, photo: SharedPhoto): Promise<void>;
  withdraw(photo: SharedPhoto): Promise<void>;
  /** With a tag, spares the photos that are known to be another account's. */
  withdrawAll(tag?: string): Promise<void>;
  /** The storage keys of the withdrawals that have yet to reach the server. */
  withdrawalKeys(): string[];
}

export function createSharingStore(online: Online): SharingStore {
  const { backend, background, session, settings, catalog, log } = online;
  const stateOf = (): SharingState => ({
    statusOf: photo => statusOf(photo),
    count: state => [...book.shares.values()].filter(share => share.state === state).length,
  });
  const { setState, ...store } = createStore(stateOf);
  const publish = (): void => setState(stateOf());
  const book = new ShareBook(online, publish);
  const uploader = createUploader(online, book, { onChange: publish, onGone: queueWithdrawal });
  const takedowns = createTakedowns(online, publish);

  // Whatever the answer, a withdrawal stays until the server has confirmed it.
  const sendWithdrawals = background.add(async () => {
    await book.load();
    for (const ids of chunk([...book.withdrawals], LIMITS.idsPerRequest)) {
      await backend.withdraw(ids);
      await book.confirmWithdrawn(ids);
    }
  });

  function statusOf(photo: SharedPhoto): ShareStatus {
    const share = book.shares.get(photo.id);
    if (share?.state === 'queued') {
      const wait = uploader.waitOf(share);
      return wait ? { state: 'waiting', wait } : { state: 'sending' };
    }
    if (share?.state === 'failed') {
      return { state: 'failed', failure: share.failure };
    }
    const uploadId = idToWithdraw(photo, share);
    if (!uploadId) {
      return { state: share && book.withdrawals.has(share.uploadId) ? 'withdrawing' : 'private' };
    }
    const takedown = takedowns.of(uploadId);
    if (takedown) {
      return { state: takedown };
    }
    return share?.state === 'shared'
      ? { state: 'shared' }
      : { state: 'shared', knownFrom: 'backup' };
  }

  function queueWithdrawal(photos: SharedPhoto[]): Promise<void> {
    return book.withdraw(photos).finally(sendWithdrawals);
  }

  async function withdraw(photos: SharedPhoto[]): Promise<void> {
    await queueWithdrawal(photos);
    // The book has the last word, so a key that could not be cleared misleads nothing here.
    await setRemoteKeys(
      log,
      photos.map(({ visitId }) => visitId),
      ({ id }) => (book.shares.get(id)?.state === 'withdrawn' ? null : undefined),
    ).catch(noop);
  }

  async function photosWhere(
    matches: (share: Exclude<Share, { state: 'withdrawn' }>) => boolean,
  ): Promise<SharedPhoto[]> {
    await book.load();
    return [...book.shares].flatMap(([id, share]) =>
      share.state !== 'withdrawn' && matches(share)
        ? [{ id, visitId: share.visitId, sharedRemoteKey: null }]
        : [],
    );
  }

  async function emptyQueue(): Promise<void> {
    await withdraw(await photosWhere(({ state }) => state !== 'shared'));
  }

  function canShareFrom({ parkId }: Visit): boolean {
    return catalog.getState().catalog.parks.some(({ id }) => id === parkId);
  }

  log.beforeDeletingPhotos(queueWithdrawal);
  [session, background.connection].forEach(each => each.subscribe(publish));

  return {
    ...store,
    canShareFrom,
    load: () => book.load(),
    withdraw: photo => withdraw([photo]),
    withdrawalKeys: () => [...book.withdrawals].map(withdrawalKey),

    async check(photo) {
      await book.load();
      const uploadId = idToWithdraw(photo, book.shares.get(photo.id));
      if (uploadId && isOnServer(statusOf(photo))) {
        await takedowns.check(uploadId);
      }
    },

    async setOptIn(isOn) {
      if (isOn !== settings.getState().sharePhotosOptIn) {
        await emptyQueue();
        await settings.set({ sharePhotosOptIn: isOn });
      }
    },

    async share(visit, photo) {
      const { tag } = session.requireAccount();
      if (!settings.getState().sharePhotosOptIn) {
        throw new Refusal('sharing.optInFirst');
      }
      if (!canShareFrom(visit)) {
        throw new Refusal('sharing.ownPark');
      }
      await book.load();
      const last = book.shares.get(photo.id);
      if (last?.state === 'failed' && (last.failure === 'spent' || last.tag !== tag)) {
        await queueWithdrawal([photo]);
      }
      await book.update(photo.id, share => {
        if (!['private', 'withdrawing', 'failed'].includes(statusOf(photo).state)) {
          return undefined;
        }
        const uploadId = share?.state === 'withdrawn' ? uuid() : (share?.uploadId ?? photo.id);
        return { state: 'queued', uploadId, visitId: visit.id, tag, queuedAt: Date.now() };
      });
      uploader.wake();
    },

    async withdrawAll(tag) {
      const known = await photosWhere(share => !tag || share.tag === tag);
      await log.loadAll();
      const restored = log
        .history()
        .flatMap(({ photos }) => photos)
        .filter(photo => 'knownFrom' in statusOf(photo));
      await withdraw([...known, ...restored]);
    },
  };
}
