import { withoutSignature } from '@hanken/contract';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import {
  hold,
  pass,
  refusedWith,
  run,
  sent,
  setOnline,
  signIn,
  states,
  unreachable,
  withFakeTime,
  withQueue,
  withShared,
} from '../../../../test/support/online';
import { aVisit, seed } from '../../../../test/support/visits';
import { HOUR } from '../../domain/time';

withFakeTime();

const accountOf = app => app.session.getState().account;

describe('the first launch', () => {
  it('shows Sign-in until it is skipped or answered', async () => {
    for (const answer of [signIn, app => app.session.markWelcomed()]) {
      const app = await run((await run()).device);
      expect(app.isFirstLaunch()).toBe(true);
      await answer(app);
      await app.session.signOut();
      expect((await run(app.device)).isFirstLaunch()).toBe(false);
    }
  });

  it('can be skipped on a full phone', async () => {
    const { device, session } = await run();
    device.storage.failWrites();
    await expect(session.markWelcomed()).resolves.toBeUndefined();
  });

  it('is over for a phone that already holds a log', async () => {
    const app = await run();
    await seed(app, [aVisit('2026-05-01T10:00+09:00')]);
    expect((await run(app.device)).isFirstLaunch()).toBe(false);
  });

  it('clears the token that an earlier installation left in the keychain', async () => {
    const earlier = await run();
    await signIn(earlier);
    const app = await run(createTestDevice({ keychain: earlier.device.keychain }));
    expect(accountOf(app)).toBeNull();
    expect(await app.device.keychain.read()).toBeNull();
  });
});

describe('signing in', () => {
  it('keeps the token in the keychain alone, across a restart', async () => {
    const app = await run();
    const account = await signIn(app);
    expect(await app.device.keychain.read()).toContain(account.accessToken);
    expect([...app.device.storage.values].join()).not.toContain(account.accessToken);
    expect(accountOf(await run(app.device))).toEqual(account);
  });

  it('asks for the mail in the language of the app', async () => {
    const app = await run();
    await app.settings.set({ language: 'ja' });
    await signIn(app);
    expect(app.backend.inbox[0].language).toBe('ja');
  });

  it.each([
    ['backend.unreachable', unreachable],
    ['backend.failed', refusedWith('database_unavailable')],
    ['backend.wrong_code', refusedWith('wrong_code')],
  ])('stays signed out with %s', async (message, fate) => {
    const app = await run();
    app.backend.interfere('signIn', fate);
    await expect(signIn(app)).rejects.toThrow(message);
    expect(accountOf(app)).toBeNull();
  });

  it('says so when the token can’t be kept', async () => {
    const app = await run();
    jest.spyOn(app.device.keychain, 'write').mockRejectedValue(new Error('Keystore'));
    await expect(signIn(app)).rejects.toThrow('storage.writeFailed');
    expect(accountOf(app)).toBeNull();
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Decryption failed'))],
    ['holds rubbish', async () => '{"accessToken":'],
    ['is empty', async () => null],
  ])('opens signed out when the keychain %s', async (_, read) => {
    const app = await run();
    await signIn(app);
    app.device.keychain.read = read;
    expect(accountOf(await run(app.device))).toBeNull();
  });
});

describe('signing out', () => {
  it('clears the token offline, revokes it on reconnecting, and leaves the rest', async () => {
    const { app, visit } = await withQueue(0);
    const { accessToken } = accountOf(app);
    await app.settings.set({ isPro: true, proExpiresAt: '2027-01-01T00:00:00.000Z' });
    await app.session.signOut();
    expect([accountOf(app), await app.device.keychain.read()]).toEqual([null, null]);
    expect(app.log.visit(visit.id)).toEqual(visit);
    expect(app.settings.getState().isPro).toBe(true);

    app.backend.interfere('signOut', unreachable);
    await setOnline(app, true);
    await pass(HOUR);
    await expect(app.backend.deleteAccount(accessToken)).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    ['a restart', () => {}],
    ['erasing everything', app => app.eraseEverything()],
  ])('revokes each token after %s, and keeps none whole', async (_, interrupt) => {
    let app = await run();
    await setOnline(app, false);
    const tokens = [];
    for (const email of ['mika@example.com', 'ren@example.com']) {
      tokens.push((await signIn(app, email)).accessToken);
      await app.session.signOut();
      await interrupt(app);
      app = await run(app.device);
    }
    const stored = () => [...app.device.storage.values].join();
    tokens.forEach(token => expect(stored()).not.toContain(token));

    await setOnline(app, true);
    for (const token of tokens) {
      await expect(app.backend.deleteAccount(token)).rejects.toMatchObject({ status: 401 });
      expect(stored()).not.toContain(withoutSignature(token));
    }
  });

  it('revokes the token on a full phone', async () => {
    const app = await run();
    const { accessToken } = await signIn(app);
    app.device.storage.failWrites();
    await app.session.signOut();
    await pass();
    await expect(app.backend.deleteAccount(accessToken)).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    ['keychain', device => jest.spyOn(device.keychain, 'clear').mockRejectedValue(new Error())],
    ['storage', device => device.storage.failWrites({ times: 1 })],
  ])('holds after a restart although the %s failed', async (_, breakIt) => {
    const app = await run();
    await signIn(app);
    breakIt(app.device);
    await app.session.signOut();
    expect(accountOf(await run(app.device))).toBeNull();
  });
});

describe('a 401', () => {
  it('clears the token', async () => {
    const { app } = await withQueue(1);
    await app.backend.deleteAccount(accountOf(app).accessToken);
    await setOnline(app, true);
    expect([accountOf(app), await app.device.keychain.read()]).toEqual([null, null]);
  });

  it('spares a token that has replaced the refused one', async () => {
    const { app } = await withQueue(1);
    const release = hold(app, 'upload');
    await setOnline(app, true);
    await app.session.signOut();
    const next = await signIn(app);
    await release();
    expect(app.backend.photos.size).toBe(0);
    expect(accountOf(await run(app.device))).toEqual(next);
  });
});

describe('deleting the account', () => {
  it('takes its photos off the server and leaves them in the log', async () => {
    const { app, visit } = await withShared(2);
    await app.deleteAccount();
    await pass();
    expect([accountOf(app), app.backend.photos.size]).toEqual([null, 0]);
    expect(states(app, visit)).toEqual(['private', 'private']);
    expect(app.log.visit(visit.id)).toEqual(visit);
  });

  it('leaves what another account shared from this phone', async () => {
    const { app, visit } = await withShared(1);
    await app.session.signOut();
    await signIn(app, 'ren@example.com');
    await app.deleteAccount();
    await pass();
    expect([states(app, visit), sent(app, 'withdraw')]).toEqual([['shared'], []]);
  });

  it('changes nothing when the server can’t be reached', async () => {
    const { app, visit } = await withShared(1);
    app.backend.interfere('deleteAccount', unreachable);
    await expect(app.deleteAccount()).rejects.toThrow('backend.unreachable');
    expect(accountOf(app)).not.toBeNull();
    expect(states(app, visit)).toEqual(['shared']);
  });
});
