import fc from 'fast-check';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import {
  answerLost,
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
import { seed } from '../../../../test/support/visits';
import { HOUR, MINUTE } from '../../domain/time';
import { shareKey } from '../../storage/shareRecords';

withFakeTime('2026-04-03T12:00+09:00');

const deleteVisit = ({ log }, { id }) => log.editVisit(id, () => null);

/** Another phone, which has only what a backup holds. */
async function restoredFrom({ backend, device }, visit) {
  const app = await run(createTestDevice({ documents: device.documents }), { backend });
  await seed(app, [visit]);
  return app;
}

it('withdraws a photo, and shares it again under a new id', async () => {
  const { app, visit, photo } = await withShared(1);
  await setOnline(app, false);
  await app.photoSharing.withdraw(photo);
  expect([states(app, visit), app.log.visit(visit.id)]).toEqual([['withdrawing'], visit]);
  await setOnline(app, true);
  expect([states(app, visit), app.backend.photos.size]).toEqual([['private'], 0]);
  await app.photoSharing.share(visit, photo);
  await pass();
  expect([states(app, visit), app.backend.photos.size]).toEqual([['shared'], 1]);
});

it('withdraws the photos of a visit that was deleted offline and signed out', async () => {
  const { app, visit } = await withShared(2);
  await setOnline(app, false);
  await app.session.signOut();
  await deleteVisit(app, visit);
  expect(app.backend.photos.size).toBe(2);
  await setOnline(await run(app.device), true);
  expect(app.backend.photos.size).toBe(0);
});

it('never uploads a queued photo that was deleted', async () => {
  const { app, visit, photo } = await withQueue(1);
  await app.timeline.removePhoto(visit.id, photo.id);
  await setOnline(app, true);
  expect(sent(app, 'upload')).toEqual([]);
});

it('tells the server nothing about a photo that was never chosen', async () => {
  const { app, visit } = await withQueue(1);
  const other = await restoredFrom(app, visit);
  await deleteVisit(other, visit);
  await pass();
  expect(sent(other, 'withdraw')).toEqual([]);
});

it('keeps a photo whose withdrawal can’t be noted', async () => {
  const { app, visit, photo } = await withShared(1);
  app.device.storage.failWrites({ times: 1 });
  await expect(app.timeline.removePhoto(visit.id, photo.id)).rejects.toThrow('storage.');
  expect(states(app, visit)).toEqual(['shared']);
});

it.each([
  ['before', true],
  ['after', false],
])('wins against an upload on its way, arriving %s it', async (_, isOnline) => {
  const { app, visit, photo } = await withQueue(1);
  const release = hold(app, 'upload');
  await setOnline(app, true);
  await setOnline(app, isOnline);
  await app.photoSharing.withdraw(photo);
  await pass();
  await release();
  await setOnline(app, true);
  expect([states(app, visit), app.backend.photos.size]).toEqual([['private'], 0]);
  expect(app.log.visit(visit.id)).toEqual(visit);
});

it('keeps a withdrawal through any answer but a yes, and heeds Retry-After', async () => {
  const { app, photo } = await withShared(1);
  for (const fate of [
    refusedWith('too_many_requests', 600),
    refusedWith('not_found'),
    unreachable,
  ]) {
    app.backend.interfere('withdraw', fate);
  }
  await app.photoSharing.withdraw(photo);
  await pass(9 * MINUTE);
  app.device.setForeground(true);
  await pass();
  expect(sent(app, 'withdraw')).toHaveLength(1);
  await pass(HOUR);
  expect([sent(app, 'withdraw').length, app.backend.photos.size]).toEqual([4, 0]);
});

it('lets withdrawals outlive erasing everything, then leaves nothing of them', async () => {
  const { app, visit } = await withShared(250);
  const { storage, keychain } = app.device;
  expect(new Set(states(app, visit)).size).toBe(3);
  await setOnline(app, false);
  const kept = await app.beforeErase();
  expect(await keychain.read()).toBeNull();
  storage.values.forEach((_, key) => kept.includes(key) || storage.values.delete(key));
  expect([...storage.values].join()).not.toContain(visit.id);

  const fresh = await run(app.device);
  expect(fresh.isFirstLaunch()).toBe(true);
  await setOnline(fresh, true);
  expect(app.backend.photos.size).toBe(0);
  expect(kept.filter(key => storage.values.has(key))).toEqual([]);
});

describe('a log restored on another phone', () => {
  it.each([
    ['deleting', deleteVisit],
    ['erasing', app => app.beforeErase()],
  ])('withdraws by %s, a photo shared for the second time too', async (_, remove) => {
    const { app, visit, photo } = await withShared(2);
    await app.photoSharing.withdraw(photo);
    await app.photoSharing.share(visit, photo);
    await pass();
    const other = await restoredFrom(app, app.log.visit(visit.id));
    expect(states(other, visit)).toEqual(['shared: backup', 'shared: backup']);
    expect(app.backend.photos.size).toBe(2);
    await remove(other, visit);
    await pass();
    expect(app.backend.photos.size).toBe(0);
  });

  it('shares a withdrawn photo on Retry, which the first phone can withdraw again', async () => {
    const { app, visit, photo } = await withShared(1);
    await app.photoSharing.withdraw(photo);
    const other = await restoredFrom(app, visit);
    await signIn(other);
    await other.photoSharing.setOptIn(true);
    for (const state of ['failed: spent', 'shared']) {
      await other.photoSharing.share(visit, photo);
      await pass();
      expect(states(other, visit)).toEqual([state]);
    }

    await seed(app, [other.log.visit(visit.id)]);
    expect(states(app, visit)).toEqual(['shared: backup']);
    await deleteVisit(app, visit);
    await pass();
    expect(app.backend.photos.size).toBe(0);
  });
});

it('reports a record that a newer version wrote, leaves it, and still withdraws', async () => {
  const { app: killed, visit, photo } = await withShared(1);
  const { values } = killed.device.storage;
  values.set(shareKey(photo.id), '{"v":2}');
  const app = await run(killed.device);
  await deleteVisit(app, visit);
  await pass();
  expect(app.faults.getState()).toEqual({ [shareKey(photo.id)]: 'newer' });
  expect([values.get(shareKey(photo.id)), app.backend.photos.size]).toEqual(['{"v":2}', 0]);
});

it('leaves on the server just what the user last chose, whatever happens on the way', async () => {
  const events = fc.constantFrom('share', 'withdraw', 'online', 'offline', 'lose', 'kill', 'wait');
  const story = fc.array(fc.tuple(events, fc.nat(2)), { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(story, async steps => {
    const { visit, ...scene } = await withQueue(3);
    const wanted = ['shared', 'shared', 'shared'];
    for (const [event, index] of steps) {
      const { app } = scene;
      await {
        share: () => app.photoSharing.share(visit, visit.photos[index]),
        withdraw: () => app.photoSharing.withdraw(visit.photos[index]),
        online: () => app.device.setOnline(true),
        offline: () => app.device.setOnline(false),
        lose: () => app.backend.interfere(index ? 'upload' : 'withdraw', answerLost),
        kill: () => pass().then(async () => (scene.app = await run(app.device))),
        wait: () => pass(MINUTE),
      }[event]();
      wanted[index] = { share: 'shared', withdraw: 'private' }[event] ?? wanted[index];
    }
    const { app } = scene;
    await setOnline(app, true);
    await pass(HOUR);
    const keys = app.log.visit(visit.id).photos.flatMap(photo => photo.sharedRemoteKey ?? []);
    expect(states(app, visit)).toEqual(wanted);
    expect(new Set(keys.map(key => key.split('#')[0]))).toEqual(new Set(app.backend.photos.keys()));
    jest.clearAllTimers();
  });
  await fc.assert(property, { seed: 3, numRuns: 60 });
}, 120_000);
