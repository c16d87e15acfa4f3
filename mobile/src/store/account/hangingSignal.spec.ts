import { launch } from '../../../../test/support/app';
import {
  answerLost,
  hold,
  pass,
  run,
  setOnline,
  states,
  withFakeTime,
  withQueue,
} from '../../../../test/support/online';
import { DISNEYSEA } from '../../../../test/support/visits';
import { BackendError } from '../../api/backendError';
import { MINUTE } from '../../domain/time';

withFakeTime('2026-04-03T12:00+09:00');

const IN_BACKGROUND = ['catalog', 'dailyPhotos', 'upload', 'withdraw', 'report', 'signOut'];

it('holds up no launch, save, withdrawal, report, sign-out or erasure', async () => {
  const { app: killed, visit } = await withQueue(3);
  IN_BACKGROUND.forEach(name => hold(killed, name));
  const app = await run(killed.device);
  await setOnline(app, true);
  expect(states(app, visit)).toEqual(['sending', 'waiting: turn', 'waiting: turn']);

  await app.visits.checkIn(DISNEYSEA);
  await app.photoSharing.withdraw(visit.photos[0]);
  await app.timeline.removePhoto(visit.id, visit.photos[1].id);
  await app.dailyPhotos.report(app.backend.addPhoto(), 'spam');
  await app.session.signOut();
  await pass();
  expect(states(app, visit)).toEqual(['withdrawing', 'waiting: signIn']);
  const latest = app.backend.requests.slice(-IN_BACKGROUND.length).map(({ name }) => name);
  expect(new Set(latest)).toEqual(new Set(IN_BACKGROUND));

  await app.eraseEverything();
  IN_BACKGROUND.forEach(name => hold(app, name));
  expect((await run(app.device)).isFirstLaunch()).toBe(true);
});

it('brings no strip of empty tiles back', async () => {
  const { device, backend } = await launch();
  const photo = backend.addPhoto();
  const app = await run(device);
  await setOnline(app, false);
  const release = hold(app, 'dailyPhotos');
  await setOnline(app, true);
  expect(app.dailyPhotos.getState().photos).toEqual([]);
  await release();
  expect(app.dailyPhotos.getState().photos).toEqual([photo]);
});

it.each([
  ['the phone', answerLost],
  ['a proxy', () => Promise.reject(new BackendError({ status: 408 }))],
])('keeps an upload queued when %s times it out, and makes one photo of it', async (_, fate) => {
  const { app, visit } = await withQueue(1);
  const timeOut = hold(app, 'upload', fate);
  await setOnline(app, true);
  await timeOut();
  expect(states(app, visit)).toEqual(['waiting: turn']);
  await pass(MINUTE);
  expect([states(app, visit), app.backend.photos.size]).toEqual([['shared'], 1]);
});
