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
  visitWithPhotos,
  withFakeTime,
  withQueue,
  withShared,
} from '../../../../test/support/online';
import { FUJI_Q } from '../../../../test/support/visits';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';

withFakeTime();

describe('choosing a photo', () => {
  it('needs an account and the opt-in, which by itself sends nothing', async () => {
    const app = await run();
    const visit = await visitWithPhotos(app, 1);
    const share = () => app.photoSharing.share(visit, visit.photos[0]);
    await expect(share()).rejects.toThrow('backend.unauthorized');
    await signIn(app);
    await expect(share()).rejects.toThrow('sharing.optInFirst');
    await app.photoSharing.setOptIn(true);
    await pass(HOUR);
    expect([states(app, visit), sent(app, 'upload')]).toEqual([['private'], []]);
  });

  it('sends a shrunk copy with its id, the park and the visit’s date, and nothing else', async () => {
    const { app, photo } = await withQueue(1);
    const shrink = jest.spyOn(app.device.imageResizer, 'shrink');
    await setOnline(app, true);
    expect(shrink.mock.calls).toEqual([[app.photoFiles.uriOf(photo), 1600]]);
    expect(sent(app, 'upload')).toEqual([
      [
        app.session.getState().account.accessToken,
        { id: photo.id, parkId: FUJI_Q, takenOn: '2026-04-01' },
        (await shrink.mock.results[0].value).uri,
      ],
    ]);
  });

  it('is no edit, so it is free on a visit of last month', async () => {
    const { app, visit, photo } = await withShared(1);
    const [sharedRemoteKey] = app.backend.photos.keys();
    expect(app.log.visit(visit.id)).toEqual({ ...visit, photos: [{ ...photo, sharedRemoteKey }] });
  });

  it('makes one upload of a double press, and none of a later one', async () => {
    const { app } = await withShared(0);
    const visit = await visitWithPhotos(app, 1);
    const share = () => app.photoSharing.share(visit, visit.photos[0]).then(() => pass());
    await Promise.all([share(), share()]);
    await share();
    expect(sent(app, 'upload')).toHaveLength(1);
  });

  it('keeps a park of the user’s own private', async () => {
    const { app } = await withShared(0);
    const parkId = await app.catalog.addPark('The fair by our house');
    const visit = await visitWithPhotos(app, 1, { parkId });
    await expect(app.photoSharing.share(visit, visit.photos[0])).rejects.toThrow('sharing.ownPark');
  });

  it('says so, and sends nothing, when the queue can’t be written', async () => {
    const { app } = await withShared(0);
    const visit = await visitWithPhotos(app, 1);
    app.device.storage.failWrites();
    await expect(app.photoSharing.share(visit, visit.photos[0])).rejects.toThrow('storage.');
    await pass();
    expect([states(app, visit), sent(app, 'upload')]).toEqual([['private'], []]);
  });
});

describe('the queue', () => {
  it('outlives a restart offline, and goes one at a time on reconnecting', async () => {
    const { app: killed, visit } = await withQueue(3);
    const app = await run(killed.device);
    await app.photoSharing.load();
    expect(states(app, visit)).toEqual(Array(3).fill('waiting: offline'));

    const release = hold(app, 'upload');
    await setOnline(app, true);
    app.device.setForeground(true);
    await pass(MINUTE);
    expect(states(app, visit)).toEqual(['sending', 'waiting: turn', 'waiting: turn']);
    expect(sent(app, 'upload')).toHaveLength(1);
    await release();
    expect(states(app, visit)).toEqual(Array(3).fill('shared'));
  });

  it('backs off after a timeout or a 5xx, and tries at once in the foreground', async () => {
    const { app, visit } = await withQueue(1);
    for (const fate of [unreachable, refusedWith('internal_error'), unreachable]) {
      app.backend.interfere('upload', fate);
    }
    await setOnline(app, true);
    const triesAfter = seconds => pass(seconds * SECOND).then(() => sent(app, 'upload').length);
    expect([await triesAfter(4), await triesAfter(1)]).toEqual([1, 2]);
    expect([await triesAfter(9), await triesAfter(1)]).toEqual([2, 3]);
    expect(states(app, visit)).toEqual(['waiting: turn']);
    app.device.setForeground(true);
    await pass();
    expect(states(app, visit)).toEqual(['shared']);
  });

  it('lets the others past a photo that failed', async () => {
    const { app, visit } = await withQueue(2);
    for (const fate of [unreachable, deliver => deliver(), unreachable]) {
      app.backend.interfere('upload', fate);
    }
    await setOnline(app, true);
    await pass(5 * SECOND);
    expect(states(app, visit)).toEqual(['waiting: turn', 'shared']);
  });

  it.each([
    ['the answer is lost', app => app.backend.interfere('upload', answerLost)],
    ['the key can’t be stored', app => app.device.storage.failWrites({ times: 1 })],
  ])('makes one photo when %s', async (_, breakIt) => {
    const { app, visit } = await withQueue(1);
    breakIt(app);
    await setOnline(app, true);
    await pass(MINUTE);
    expect([sent(app, 'upload').length, app.backend.photos.size]).toEqual([2, 1]);
    expect(states(app, visit)).toEqual(['shared']);
  });

  it('sends nothing of a photo that can’t be shrunk', async () => {
    const { app, visit } = await withQueue(2);
    jest.spyOn(app.device.imageResizer, 'shrink').mockRejectedValueOnce(new Error('No memory'));
    await setOnline(app, true);
    expect(states(app, visit)).toEqual(['failed: unreadable', 'shared']);
    expect(sent(app, 'upload')).toHaveLength(1);
  });

  it('fails an item on a 4xx, keeps its photo, and sends it again only on Retry', async () => {
    const { app: killed, visit, photo } = await withQueue(2);
    killed.backend.interfere('upload', refusedWith('unknown_park'));
    await setOnline(killed, true);
    const app = await run(killed.device);
    await pass(HOUR);
    expect(states(app, visit)).toEqual(['failed: park', 'shared']);
    expect(app.device.documents.paths()).toContain(photo.localUri);
    await app.photoSharing.share(visit, photo);
    await pass();
    expect(states(app, visit)).toEqual(['shared', 'shared']);
  });

  it('has the rest wait for sign-in after a 401', async () => {
    const { app, visit } = await withQueue(2);
    app.backend.interfere('upload', refusedWith('unauthorized'));
    await setOnline(app, true);
    await pass(HOUR);
    expect(states(app, visit)).toEqual(['failed: signedOut', 'waiting: signIn']);
    await signIn(app);
    await pass();
    expect(states(app, visit)).toEqual(['failed: signedOut', 'shared']);
  });

  it('has the rest wait for Retry-After after a 429, through a restart', async () => {
    const { app: killed, visit } = await withQueue(2);
    killed.backend.interfere('upload', refusedWith('too_many_photos', 3600));
    await setOnline(killed, true);
    const app = await run(killed.device);
    app.device.setForeground(true);
    await pass(59 * MINUTE);
    expect(states(app, visit)).toEqual(['failed: limit', 'waiting: limit']);
    await pass(MINUTE);
    expect(states(app, visit)).toEqual(['failed: limit', 'shared']);
  });

  it('does not wait for weeks because the clock was set back', async () => {
    const { app, visit } = await withQueue(2);
    app.backend.interfere('upload', refusedWith('too_many_requests', 60));
    await setOnline(app, true);
    jest.setSystemTime(Date.now() - 20 * DAY);
    await pass(MINUTE);
    expect(states(app, visit)[1]).toBe('shared');
  });

  it('is never sent as another account’s', async () => {
    const { app, visit } = await withQueue(1);
    await app.session.signOut();
    await signIn(app, 'ren@example.com');
    await setOnline(app, true);
    expect([states(app, visit), sent(app, 'upload')]).toEqual([['waiting: otherAccount'], []]);
    await app.session.signOut();
    const { tag } = await signIn(app);
    await pass();
    expect([...app.backend.photos.values()]).toMatchObject([{ photo: { tag } }]);
  });

  it('is emptied by opting out, even of what arrived unanswered', async () => {
    const { app, visit } = await withQueue(3);
    app.backend.interfere('upload', deliver => deliver());
    app.backend.interfere('upload', answerLost);
    await setOnline(app, true);
    await app.photoSharing.setOptIn(false);
    await pass();
    await app.photoSharing.setOptIn(true);
    await pass(HOUR);
    expect(states(app, visit)).toEqual(['shared', 'private', 'private']);
    expect(app.backend.photos.size).toBe(1);
  });
});
