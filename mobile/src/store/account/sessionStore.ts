import { tagSchema } from '@hanken/contract';
import { noop, union } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Backend } from '../../api/backend';
import { isRefusal } from '../../api/backendError';
import { accountSchema, type Account, type SignInIntent } from '../../domain/community/signIn';
import { Refusal } from '../../domain/refusal';
import { resolveLanguage } from '../../domain/settings';
import { createSerial } from '../../storage/serial';
import { StorageError } from '../../storage/storageError';
import type { CoreStores } from '../coreStores';
import { createRecordStore, type ReadonlyStore } from '../recordStore';
import type { Background } from './background';
import { createRevoker } from './revocations';

const installationSchema = z.object({
  /** Sign-in has been shown, and answered or skipped. */
  isWelcomed: z.boolean(),
  /** The keychain counts only if this says so: on iOS it outlives the app. */
  isSignedIn: z.boolean(),
  /** Of every account that was used here, whose photos are the user's own. */
  ownTags: z.array(tagSchema),
});
export type Installation = z.infer<typeof installationSchema>;

export interface SessionStore extends ReadonlyStore<{ account: Account | null }> {
  installation: ReadonlyStore<Installation>;
  open(): Promise<void>;
  /** Keeps Sign-in from opening the app again. Never fails, so that a full phone can skip it. */
  markWelcomed(): Promise<void>;
  requestCode(intent: SignInIntent, email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Never waits for the network. */
  signOut(): Promise<void>;
  /** The account, for what can't be done without one. */
  requireAccount(): Account;
  /** Makes a call as that account. A 401 signs it out, unless another token has replaced it. */
  callAs<T>(account: Account, call: (token: string) => Promise<T>): Promise<T>;
}

export function createSessionStore(
  core: CoreStores,
  backend: Backend,
  background: Background,
): SessionStore {
  const { keychain, locale } = core.device;
  const installation = createRecordStore(core, 'installation', installationSchema, {
    isWelcomed: false,
    isSignedIn: false,
    ownTags: [],
  });
  const { setState, ...store } = createStore<{ account: Account | null }>(() => ({
    account: null,
  }));
  const inOrder = createSerial();
  const revoke = createRevoker(core.records, backend, background);

  async function readAccount(): Promise<Account> {
    return accountSchema.parse(JSON.parse((await keychain.read()) ?? ''));
  }

  async function keep(account: Account): Promise<void> {
    await keychain.write(JSON.stringify(account)).catch(cause => {
      throw new StorageError('write', cause);
    });
    await installation.update(({ ownTags }) => ({
      isWelcomed: true,
      isSignedIn: true,
      ownTags: union(ownTags, [account.tag]),
    }));
    setState({ account });
  }

  async function forget(account: Account): Promise<void> {
    if (store.getState().account !== account) {
      return;
    }
    // Either of the two is enough to stay signed out at the next launch.
    const isCleared = await keychain.clear().then(
      () => true,
      () => false,
    );
    const noted = installation.update(current => ({ ...current, isSignedIn: false }));
    await (isCleared ? noted.catch(noop) : noted);
    setState({ account: null });
  }

  return {
    ...store,
    installation,

    async open() {
      await installation.open();
      const { isWelcomed, isSignedIn } = installation.getState();
      if (isSignedIn) {
        setState({ account: await readAccount().catch(() => null) });
      } else if (!isWelcomed) {
        await keychain.clear().catch(noop);
      }
    },

    markWelcomed: () =>
      installation
        .update(current => (current.isWelcomed ? current : { ...current, isWelcomed: true }))
        .catch(noop),

    requestCode(intent, email) {
      const language = resolveLanguage(core.settings.getState().language, locale.languages());
      return backend.requestCode(intent, email, language);
    },

    async signIn(email, code) {
      const session = await backend.signIn(email, code);
      await inOrder(() => keep({ ...session, email }));
    },

    async signOut() {
      const { account } = store.getState();
      if (account) {
        await inOrder(() => forget(account));
        await revoke(account.accessToken);
      }
    },

    requireAccount() {
      const { account } = store.getState();
      if (!account) {
        throw new Refusal('backend.unauthorized');
      }
      return account;
    },

    async callAs(account, call) {
      try {
        return await call(account.accessToken);
      } catch (error) {
        if (isRefusal(error) && error.status === 401) {
          await inOrder(() => forget(account));
        }
        throw error;
      }
    },
  };
}
