import {
  hold,
  pass,
  refusedWith,
  run,
  sent,
  setOnline,
  signIn,
  unreachable,
  withFakeTime,
} from '../../../../test/support/online';
import { launch } from '../../../../test/support/app';
import { HOUR, MINUTE } from '../../domain/time';

withFakeTime();

const shown = app => app.dailyPhotos.getState().photos;

/** Three photos, of which the first two are one person's. */
async function withDraw() {
  const { device, backend } = await launch();
  const photos = ['a', 'a', 'b'].map(tag => backend.addPhoto({ tag }));
  return { app: await run(device), photos };
}

async function returnToApp({ device }) {
  device.setForeground(true);
  await pass();
}

it('shows the draw only while online', async () => {
  const { app, photos } = await withDraw();
  expect(shown(app)).toEqual(photos);
  await setOnline(app, false);
  expect(shown(app)).toEqual([]);
  await setOnline(app, true);
  expect(shown(app)).toEqual(photos);
});

it('shows nothing after a failed fetch, and recovers unaided', async () => {
  const { app, photos } = await withDraw();
  app.backend.interfere('dailyPhotos', unreachable);
  await returnToApp(app);
  expect(shown(app)).toEqual([]);
  await pass(MINUTE);
  expect(shown(app)).toEqual(photos);
});

it('asks for nothing while switched off, at launch or later', async () => {
  const { app: killed, photos } = await withDraw();
  await killed.settings.set({ dailyPhotosEnabled: false });
  expect(shown(killed)).toEqual([]);
  const app = await run(killed.device);
  await returnToApp(app);
  await pass(HOUR);
  expect(sent(app, 'dailyPhotos')).toHaveLength(1);
  await app.settings.set({ dailyPhotosEnabled: true });
  await pass();
  expect(shown(app)).toEqual(photos);
});

it('drops an answer that comes after switching off', async () => {
  const { app } = await withDraw();
  const release = hold(app, 'dailyPhotos');
  await returnToApp(app);
  await app.settings.set({ dailyPhotosEnabled: false });
  const seen = [];
  app.dailyPhotos.subscribe(({ photos }) => seen.push(...photos));
  await release();
  expect(seen).toEqual([]);
});

it('asks for nothing when the switch can’t be read', async () => {
  const { device } = await launch();
  device.storage.values.set('settings', '{"v":1,"da');
  expect(sent(await run(device), 'dailyPhotos')).toEqual([]);
});

it('hides the user’s own photos, after signing out too', async () => {
  const { app, photos } = await withDraw();
  app.backend.addPhoto({ tag: (await signIn(app)).tag });
  await returnToApp(app);
  expect(shown(app)).toEqual(photos);
  await app.session.signOut();
  expect(shown(await run(app.device))).toEqual(photos);
});

it('hides all of a blocked person’s photos until they are unblocked', async () => {
  const { app: killed, photos } = await withDraw();
  await killed.dailyPhotos.block('a');
  const app = await run(killed.device);
  expect(shown(app)).toEqual([photos[2]]);
  await app.dailyPhotos.unblock(['a']);
  expect(shown(app)).toEqual(photos);
});

describe('a report', () => {
  const reportsOf = ({ backend }, { key }) => backend.photos.get(key).reports;

  it('hides the photo at once, and reaches the server after a restart', async () => {
    const { app, photos } = await withDraw();
    const { tag } = await signIn(app);
    app.backend.interfere('report', unreachable);
    await app.dailyPhotos.report(photos[0], 'spam');
    await pass();
    expect([shown(app), reportsOf(app, photos[0])]).toEqual([photos.slice(1), []]);
    expect(shown(await run(app.device))).toEqual(photos.slice(1));
    expect(reportsOf(app, photos[0])).toEqual([{ reason: 'spam', tag }]);
  });

  it('is not sent as an account that signed in later', async () => {
    const { app, photos } = await withDraw();
    await setOnline(app, false);
    await app.dailyPhotos.report(photos[0], 'other');
    await signIn(app);
    await setOnline(app, true);
    expect(reportsOf(app, photos[0])).toEqual([{ reason: 'other' }]);
  });

  it('goes without a token that is refused, and past one whose photo is gone', async () => {
    const { app, photos } = await withDraw();
    await signIn(app);
    app.backend.interfere('report', refusedWith('not_found'));
    app.backend.interfere('report', refusedWith('unauthorized'));
    await app.dailyPhotos.report(photos[0], 'spam');
    await app.dailyPhotos.report(photos[1], 'privacy');
    await pass(HOUR);
    expect(sent(app, 'report')).toHaveLength(3);
    expect(reportsOf(app, photos[1])).toEqual([{ reason: 'privacy' }]);
  });
});
