import { hash, randomInt, randomUUID } from 'node:crypto';
import {
  emailSchema,
  ERROR_STATUS,
  LIMITS,
  photoIdsSchema,
  withoutSignature,
  type Catalog,
  type CommunityPhoto,
  type ErrorCode,
  type ReportReason,
} from '@hanken/contract';
import bundled from '../../mobile/assets/catalog.json';
import type { Backend } from '../../mobile/src/api/backend';
import { BackendError } from '../../mobile/src/api/backendError';
import { addDays, DAY_ENDS, instantOf, localDateOf, MINUTE } from '../../mobile/src/domain/time';
import { readFile, type Disk } from './memoryFolder';

/** What every image looks like: one grey pixel. */
const PICTURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==';
const ACCOUNTS_TO_HIDE = 3;

type Requests = Omit<Backend, 'uriOf'>;
type Name = keyof Requests;
/** Stands between the app and the server. Calling `deliver` lets the request through. */
type Interference = (deliver: () => Promise<unknown>) => Promise<unknown>;

interface StoredPhoto {
  photo: CommunityPhoto;
  bytes: Uint8Array;
  eligibleAt: number;
  reports: { reason: ReportReason; tag?: string }[];
}

/** The backend in memory. `test/contract/` holds it to the real server's behaviour. */
interface MemoryBackend extends Backend {
  /** Every request that the app made, oldest first, whatever became of it. */
  requests: { name: Name; args: unknown[] }[];
  /** Newest first. */
  inbox: { to: string; code: string; language: string }[];
  /** By key. */
  photos: Map<string, StoredPhoto>;
  publish(catalog: Catalog): void;
  /** Adds a photo of someone else's that is already on show. */
  addPhoto(fields?: Partial<CommunityPhoto>): CommunityPhoto;
  /** Applies to the next request of that name. Several take their turns. */
  interfere(name: Name, interference: Interference): void;
}

export function refusal(code: ErrorCode, retryAfterSeconds?: number): BackendError {
  return new BackendError({ status: ERROR_STATUS[code], code, retryAfterSeconds });
}

function refuse(code: ErrorCode, retryAfterSeconds?: number): never {
  throw refusal(code, retryAfterSeconds);
}

const keyOf = (id: string): string => `p/${hash('sha256', id).slice(0, 32)}`;

/** Uploads are read from `disk`. */
export function createMemoryBackend(disk: Disk = new Map()): MemoryBackend {
  const codes = new Map<string, { code: string; triesLeft: number; expiresAt: number }>();
  const tagsByEmail = new Map<string, string>();
  const tokens = new Map<string, { email: string; tag: string }>();
  const spentKeys = new Set<string>();
  const quotas = new Map<string, { used: number; endsAt: number }>();
  const photos = new Map<string, StoredPhoto>();
  const interferences: Partial<Record<Name, Interference[]>> = {};
  const requests: MemoryBackend['requests'] = [];
  const inbox: MemoryBackend['inbox'] = [];
  let published: Catalog = bundled;

  const addressOf = (email: string) => emailSchema.safeParse(email).data ?? refuse('invalid_email');

  function accountOf(token: string) {
    const account = tokens.get(token);
    return account && tagsByEmail.get(account.email) === account.tag
      ? account
      : refuse('unauthorized');
  }

  function spend(code: ErrorCode, email: string, limit: number, minutes: number) {
    let quota = quotas.get(code + email);
    if (!quota || quota.endsAt <= Date.now()) {
      quota = { used: 0, endsAt: Date.now() + minutes * MINUTE };
      quotas.set(code + email, quota);
    }
    if (++quota.used > limit) {
      refuse(code, Math.ceil((quota.endsAt - Date.now()) / 1000));
    }
  }

  const isHidden = ({ reports }: StoredPhoto) =>
    new Set(reports.flatMap(({ tag }) => tag ?? [])).size >= ACCOUNTS_TO_HIDE;
  const isShown = (stored: StoredPhoto) => stored.eligibleAt <= Date.now() && !isHidden(stored);
  const checked = (ids: string[]) =>
    photoIdsSchema.safeParse({ ids }).data?.ids ?? refuse('invalid_request');

  const server: Requests = {
    async requestCode(_intent, email, language) {
      const to = addressOf(email);
      spend('too_many_codes', to, LIMITS.codesPerAddressPerHour, 60);
      const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
      const expiresAt = Date.now() + LIMITS.codeMinutes * MINUTE;
      codes.set(to, { code, triesLeft: LIMITS.codeTries, expiresAt });
      inbox.unshift({ to, code, language });
    },

    async signIn(address, code) {
      const email = addressOf(address);
      const mailed = codes.get(email);
      if (!mailed || mailed.triesLeft-- <= 0 || mailed.expiresAt <= Date.now()) {
        refuse('expired_code');
      }
      if (mailed.code !== code) {
        refuse('wrong_code');
      }
      codes.delete(email);
      const tag = tagsByEmail.get(email) ?? randomUUID();
      const accessToken = `${randomUUID()}.${randomUUID()}`;
      tagsByEmail.set(email, tag);
      tokens.set(accessToken, { email, tag });
      return { accessToken, tag };
    },

    async signOut(unsignedToken) {
      tokens.forEach(
        (_, token) => withoutSignature(token) === unsignedToken && tokens.delete(token),
      );
    },

    async deleteAccount(token) {
      const { email, tag } = accountOf(token);
      tagsByEmail.delete(email);
      photos.forEach(({ photo }) => photo.tag === tag && photos.delete(photo.key));
    },

    catalog: async since =>
      published.version > since ? published : { ...published, parks: [], attractions: [] },

    dailyPhotos: async () =>
      [...photos.values()]
        .filter(isShown)
        .slice(0, LIMITS.dailyPhotos)
        .map(({ photo }) => photo),

    async upload(token, { id, parkId, takenOn }, uri) {
      const { email, tag } = accountOf(token);
      const key = keyOf(id);
      if (spentKeys.has(key)) {
        const { photo } = photos.get(key) ?? refuse('photo_withdrawn');
        return photo.tag === tag ? key : refuse('photo_id_taken');
      }
      const park = published.parks.find(each => each.id === parkId) ?? refuse('unknown_park');
      if (takenOn > localDateOf(Date.now(), park.timeZone)) {
        refuse('impossible_date');
      }
      spend('too_many_photos', email, LIMITS.photosPerAccountPerDay, 24 * 60);
      spentKeys.add(key);
      photos.set(key, {
        photo: { key, parkId, takenOn, width: 1600, height: 1200, tag },
        bytes: readFile(disk, uri),
        eligibleAt: Date.parse(instantOf(`${addDays(takenOn, 1)}T${DAY_ENDS}`, park.timeZone)),
        reports: [],
      });
      return key;
    },

    async withdraw(ids) {
      for (const key of checked(ids).map(keyOf)) {
        spentKeys.add(key);
        photos.delete(key);
      }
    },

    async takedowns(ids) {
      const entries = checked(ids).map(id => {
        const stored = photos.get(keyOf(id));
        return [id, stored ? isHidden(stored) && 'hidden' : 'removed'];
      });
      return Object.fromEntries(entries.filter(([, takedown]) => takedown));
    },

    async report(key, reason, token) {
      const tag = token && accountOf(token).tag;
      (photos.get(key) ?? refuse('not_found')).reports.push({ reason, tag });
    },
  };

  const overNetwork = (Object.keys(server) as Name[]).map(name => [
    name,
    (...args: unknown[]) => {
      requests.push({ name, args });
      const deliver = () => Reflect.apply(server[name], server, args);
      return interferences[name]?.shift()?.(deliver) ?? deliver();
    },
  ]);

  return {
    ...(Object.fromEntries(overNetwork) as Requests),
    requests,
    inbox,
    photos,
    uriOf: () => PICTURE,
    publish: catalog => void (published = catalog),
    interfere: (name, interference) => void (interferences[name] ??= []).push(interference),

    addPhoto(fields) {
      const photo = {
        key: keyOf(randomUUID()),
        parkId: 'tokyo-disneyland',
        takenOn: '2025-05-01',
        width: 1200,
        height: 900,
        tag: randomUUID(),
        ...fields,
      };
      photos.set(photo.key, { photo, bytes: new Uint8Array(), eligibleAt: 0, reports: [] });
      return photo;
    },
  };
}
