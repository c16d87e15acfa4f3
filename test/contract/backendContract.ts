import { randomUUID } from 'node:crypto';
import { LIMITS, withoutSignature, type Catalog } from '@hanken/contract';
import sharp from 'sharp';
import bundled from '../../mobile/assets/catalog.json';
import type { Backend } from '../../mobile/src/api/backend';
import { addDays, localDateOf } from '../../mobile/src/domain/time';
import type { Disk } from '../doubles/memoryFolder';

interface Subject {
  backend: Backend;
  /** Where the backend reads an upload from. */
  disk: Disk;
  /** The newest mail to an address. */
  mailTo(address: string): { code: string; language: string };
  publish(catalog: Catalog): unknown;
}

const PHOTO = 'file:///photo.jpg';
const PARK = 'fuji-q-highland';

const newAddress = () => `${randomUUID()}@example.com`;
const daysFromToday = (days: number) => addDays(localDateOf(Date.now(), 'Asia/Tokyo'), days);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const refused = (call: Promise<unknown>, status: number, code: string) =>
  expect(call).rejects.toMatchObject({ name: 'BackendError', status, code });

/** What the app relies on, of the real server and of the one in memory alike. */
export function keepsTheContract(createSubject: () => Subject) {
  let subject: Subject;
  let backend: Backend;

  beforeAll(async () => {
    subject = createSubject();
    backend = subject.backend;
    const create = { width: 1600, height: 1200, channels: 3, background: 'teal' } as const;
    subject.disk.set(PHOTO, await sharp({ create }).jpeg().toBuffer());
    await subject.publish(bundled);
  });

  async function mailedCode(email: string) {
    await backend.requestCode('login', email, 'en');
    return subject.mailTo(email).code;
  }

  async function signIn(email = newAddress()) {
    const { accessToken: token, tag } = await backend.signIn(email, await mailedCode(email));
    const share = (fields = {}) =>
      backend.upload(
        token,
        { id: randomUUID(), parkId: PARK, takenOn: '2025-05-01', ...fields },
        PHOTO,
      );
    return { email, token, tag, share };
  }

  const dailyKeys = async () => (await backend.dailyPhotos()).map(({ key }) => key);

  describe('accounts', () => {
    it('mails a code in the language asked, to one account however its address is typed', async () => {
      const { email, tag } = await signIn();
      await backend.requestCode('register', ` ${email.toUpperCase()} `, 'ja');
      const { code, language } = subject.mailTo(email);
      expect(language).toBe('ja');
      expect(await backend.signIn(email, code)).toMatchObject({ tag });
    });

    it('lets a wrong code be tried again, and a right one be used once', async () => {
      const email = newAddress();
      const code = await mailedCode(email);
      await refused(backend.signIn(email, otherThan(code)), 400, 'wrong_code');
      await backend.signIn(email, code);
      await refused(backend.signIn(email, code), 400, 'expired_code');
    });

    it('ends a code after its tries', async () => {
      const email = newAddress();
      const code = await mailedCode(email);
      for (let tries = 0; tries < LIMITS.codeTries; tries++) {
        await refused(backend.signIn(email, otherThan(code)), 400, 'wrong_code');
      }
      await refused(backend.signIn(email, code), 400, 'expired_code');
    });

    it('refuses a bad address, and says how long to wait after too many codes', async () => {
      await refused(backend.requestCode('login', 'mika@', 'en'), 400, 'invalid_email');
      const email = newAddress();
      for (let sent = 0; sent < LIMITS.codesPerAddressPerHour; sent++) {
        await mailedCode(email);
      }
      const error = await mailedCode(email).catch(reason => reason);
      expect(error).toMatchObject({ status: 429, code: 'too_many_codes' });
      expect(error.values.minutes).toBeGreaterThan(30);
    });

    it('revokes just one token by its unsigned part, which opens nothing', async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);
      const unsigned = withoutSignature(phone.token);
      await refused(backend.deleteAccount(unsigned), 401, 'unauthorized');
      await backend.signOut(unsigned);
      await backend.signOut(unsigned);
      await refused(phone.share(), 401, 'unauthorized');
      expect(await tablet.share()).toMatch(/^p\//);
    });

    it('deletes an account with its photos and tokens', async () => {
      const user = await signIn();
      const key = await user.share();
      await backend.deleteAccount(user.token);
      expect(await dailyKeys()).not.toContain(key);
      expect((await signIn(user.email)).tag).not.toBe(user.tag);
      await refused(user.share(), 401, 'unauthorized');
    });
  });

  describe('photos', () => {
    it('makes one photo of a retried upload, and names no author', async () => {
      const { share, tag } = await signIn();
      const id = randomUUID();
      const key = await share({ id });
      expect(await share({ id })).toBe(key);
      expect((await backend.dailyPhotos()).filter(photo => photo.tag === tag)).toEqual([
        { key, tag, parkId: PARK, takenOn: '2025-05-01', width: 1600, height: 1200 },
      ]);
      await refused((await signIn()).share({ id }), 409, 'photo_id_taken');
    });

    it('holds back a photo of today', async () => {
      const key = await (await signIn()).share({ takenOn: daysFromToday(0) });
      expect(await dailyKeys()).not.toContain(key);
    });

    it('refuses an unknown park and a date to come', async () => {
      const { share } = await signIn();
      await refused(share({ parkId: 'nowhere' }), 400, 'unknown_park');
      await refused(share({ takenOn: daysFromToday(2) }), 400, 'impossible_date');
    });

    it('withdraws with no token, and refuses a late upload of a withdrawn id', async () => {
      const { share } = await signIn();
      const [sent, late] = [randomUUID(), randomUUID()];
      const key = await share({ id: sent });
      await backend.withdraw([sent, late]);
      await backend.withdraw([sent]);
      expect(await dailyKeys()).not.toContain(key);
      await refused(share({ id: sent }), 410, 'photo_withdrawn');
      await refused(share({ id: late }), 410, 'photo_withdrawn');
    });

    it('refuses too long a list of withdrawals', async () => {
      const ids = Array.from({ length: LIMITS.idsPerRequest + 1 }, () => randomUUID());
      await refused(backend.withdraw(ids), 400, 'invalid_request');
    });

    it('says which photos were hidden or removed, and nothing of those that wait for their day', async () => {
      const { share } = await signIn();
      const ids = Array.from({ length: 5 }, () => randomUUID());
      const [shown, early, hidden, withdrawn, unsent] = ids;
      await share({ id: shown });
      await share({ id: early, takenOn: daysFromToday(0) });
      await share({ id: withdrawn });
      await backend.withdraw([withdrawn]);
      const key = await share({ id: hidden });
      for (let reports = 0; reports < 3; reports++) {
        await backend.report(key, 'privacy', (await signIn()).token);
      }
      expect(await backend.takedowns(ids)).toEqual({
        [hidden]: 'hidden',
        [withdrawn]: 'removed',
        [unsent]: 'removed',
      });
    });

    it('hides a photo once three accounts have reported it', async () => {
      const key = await (await signIn()).share();
      await backend.report(key, 'spam');
      await refused(backend.report(key, 'spam', 'stale'), 401, 'unauthorized');
      await refused(backend.report('p/0000', 'spam'), 404, 'not_found');
      for (let reports = 0; reports < 3; reports++) {
        expect(await dailyKeys()).toContain(key);
        await backend.report(key, 'privacy', (await signIn()).token);
      }
      expect(await dailyKeys()).not.toContain(key);
    });
  });

  it('gives the whole catalog to an older version, and empty lists to any other', async () => {
    const { version } = bundled;
    const nothingNew = { version, parks: [], attractions: [] };
    expect(await backend.catalog(version - 1)).toEqual(bundled);
    expect(await backend.catalog(version)).toEqual(nothingNew);
    expect(await backend.catalog(version + 1)).toEqual(nothingNew);
  });
}
