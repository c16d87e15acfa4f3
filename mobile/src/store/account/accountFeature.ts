import type { Backend } from '../../api/backend';
import { createClient } from '../../api/client';
import { keepCatalogFresh, openCachedCatalog } from '../catalogUpdates/catalogUpdates';
import { createDailyStore, type DailyStore } from '../community/dailyStore';
import { createSharingStore, type SharingStore } from '../community/sharingStore';
import type { CoreStores, Feature } from '../coreStores';
import { createBackground, type Connection } from './background';
import { REVOCATIONS_KEY } from './revocations';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AccountEnvironment {
  /** Left out, it is the server at `config.apiUrl`. */
  backend?: Backend;
}

export interface AccountStores {
  connection: Connection;
  session: SessionStore;
  dailyPhotos: DailyStore;
  photoSharing: SharingStore;
  /** Whether the app opens on Sign-in. Someone who already has a log needs no welcome. */
  isFirstLaunch(): boolean;
  /** Deletes the account and its shared photos from the server. The log and Pro stay. */
  deleteAccount(): Promise<void>;
  /**
   * Queues the withdrawal of every shared or queued photo, and signs out. Gives the storage keys
   * that erasing must keep, so that the server still hears of both.
   */
  beforeErase(): Promise<string[]>;
}

export function createAccount(
  core: CoreStores,
  { backend = createClient(core.config.apiUrl) }: AccountEnvironment,
): Feature<AccountStores> {
  const background = createBackground(core.device);
  const session = createSessionStore(core, backend, background);
  const online = { ...core, backend, background, session };
  const dailyPhotos = createDailyStore(online);
  const photoSharing = createSharingStore(online);
  keepCatalogFresh(online);
  const hasLog = (): boolean => core.log.getState().ledger.entries.length > 0;

  return {
    stores: {
      connection: background.connection,
      session,
      dailyPhotos,
      photoSharing,
      isFirstLaunch: () => !session.installation.getState().isWelcomed && !hasLog(),

      async deleteAccount() {
        const account = session.requireAccount();
        await session.callAs(account, token => backend.deleteAccount(token));
        await session.signOut();
        await photoSharing.withdrawAll(account.tag);
      },

      async beforeErase() {
        await photoSharing.withdrawAll();
        await session.signOut();
        return [...photoSharing.withdrawalKeys(), REVOCATIONS_KEY];
      },
    },

    async open() {
      await Promise.all([session.open(), dailyPhotos.open(), openCachedCatalog(online)]);
    },

    start() {
      if (hasLog()) {
        void session.markWelcomed();
      }
      return background.start();
    },
  };
}
