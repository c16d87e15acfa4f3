import { createTestDevice } from '../../../../test/doubles/testDevice';
import {
  pass,
  run,
  sent,
  setOnline,
  states,
  unreachable,
  visitWithPhotos,
  withFakeTime,
  withQueue,
  withShared,
} from '../../../../test/support/online';
import { seed } from '../../../../test/support/visits';
import { HOUR, MINUTE } from '../../domain/time';

withFakeTime();

async function lookAt(app, visit) {
  await Promise.all(app.log.visit(visit.id).photos.map(app.photoSharing.check));
  await pass();
  return states(app, visit);
}

/** Of three shared photos, the second is hidden and the third removed. */
async function withTakedowns() {
  const scene = await withShared(3);
  const [, hidden, removed] = scene.app.backend.photos.values();
  hidden.reports = ['a', 'b', 'c'].map(tag => ({ reason: 'spam', tag }));
  scene.app.backend.photos.delete(removed.photo.key);
  return { ...scene, restore: () => (hidden.reports = []) };
}

it('learns in one request what became of the photos in view, and remembers it offline', async () => {
  const { app, visit } = await withTakedowns();
  expect(await lookAt(app, visit)).toEqual(['shared', 'hidden', 'removed']);
  await pass(MINUTE);
  await lookAt(app, visit);
  expect(sent(app, 'takedowns')).toHaveLength(1);

  await setOnline(app, false);
  expect(await lookAt(await run(app.device), visit)).toEqual(['shared', 'hidden', 'removed']);
});

it('shows a photo as shared again once a moderator has restored it', async () => {
  const { app, visit, restore } = await withTakedowns();
  await lookAt(app, visit);
  restore();
  await pass(HOUR);
  expect(await lookAt(app, visit)).toEqual(['shared', 'shared', 'removed']);
});

it('withdraws a hidden photo, and lets a removed one be dismissed', async () => {
  const { app, visit } = await withTakedowns();
  await lookAt(app, visit);
  await Promise.all(visit.photos.slice(1).map(app.photoSharing.withdraw));
  expect(await lookAt(app, visit)).toEqual(['shared', 'private', 'private']);
  expect(app.backend.photos.size).toBe(1);
});

it('takes no answer for no news, and asks again unaided', async () => {
  const { app, visit } = await withTakedowns();
  app.backend.interfere('takedowns', unreachable);
  expect(await lookAt(app, visit)).toEqual(['shared', 'shared', 'shared']);
  await pass(MINUTE);
  expect(states(app, visit)).toEqual(['shared', 'hidden', 'removed']);
});

it('corrects what a restored backup says', async () => {
  const { app, visit } = await withTakedowns();
  const other = await run(createTestDevice(), { backend: app.backend });
  await seed(other, [app.log.visit(visit.id)]);
  expect(await lookAt(other, visit)).toEqual(['shared: backup', 'hidden', 'removed']);
});

it('asks nothing about photos that are private or still queued', async () => {
  const { app, visit } = await withQueue(1);
  await lookAt(app, visit);
  await setOnline(app, true);
  await lookAt(app, await visitWithPhotos(app, 1));
  expect(sent(app, 'takedowns')).toEqual([]);
});
