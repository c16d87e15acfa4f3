import { v4 as uuid } from 'uuid';
import { launch, setClock } from '../../../../test/support/app';
import { DISNEYSEA, FUJI_Q, FUJIYAMA, ride, TAKABISHA, xp } from '../../../../test/support/visits';
import { plainRide } from '../../domain/visits/records';

let app;

beforeEach(async () => {
  setClock('2027-01-07T09:00+09:00');
  app = await launch();
});

const at = time => setClock(`2027-01-07T${time}+09:00`);
const active = () => app.log.getState().active;

describe('checking in', () => {
  it('earns 150 XP for a first park, and nothing for coming back the same day', async () => {
    await app.visits.checkOut(await app.visits.checkIn(FUJI_Q));
    expect(xp(app)).toBe(150);
    at('13:00');
    await app.visits.checkOut(await app.visits.checkIn(FUJI_Q));
    expect(xp(app)).toBe(150);
    await app.visits.checkIn(DISNEYSEA);
    expect(xp(app)).toBe(300);
  });

  it('makes one visit of a double press, and one ride of a double Save, on slow storage', async () => {
    app.device.storage.delayMs = 20;
    const [first, second] = await Promise.all([
      app.visits.checkIn(FUJI_Q),
      app.visits.checkIn(FUJI_Q),
    ]);
    const rideId = uuid();
    await Promise.all([1, 2].map(() => app.timeline.saveRide(first, rideId, plainRide(FUJIYAMA))));
    expect(second).toBe(first);
    expect(app.log.history()).toMatchObject([{ rides: [{ id: rideId }] }]);
  });

  it('needs the active visit to be left first, and then does both in one write', async () => {
    const first = await app.visits.checkIn(FUJI_Q);
    at('14:00');
    await expect(app.visits.checkIn(DISNEYSEA)).rejects.toThrow('rules.alreadyActive');
    app.device.storage.failWrites({ times: 1 });
    await expect(app.visits.checkIn(DISNEYSEA, { leaving: first })).rejects.toThrow();
    expect(active().id).toBe(first);
    await app.visits.checkIn(DISNEYSEA, { leaving: first });
    expect(app.log.history()).toMatchObject([
      { parkId: DISNEYSEA, status: 'active' },
      { id: first, status: 'closed', exitAt: '2027-01-07T05:00:00.000Z' },
    ]);
  });

  it('refuses a closed park', async () => {
    await expect(app.visits.checkIn('gluck-kingdom')).rejects.toThrow('rules.parkClosed');
  });

  it('can be undone only while the visit holds nothing', async () => {
    await app.visits.undoCheckIn(await app.visits.checkIn(FUJI_Q));
    expect(xp(app)).toBe(0);
    const id = await app.visits.checkIn(FUJI_Q);
    await ride(app, id);
    await expect(app.visits.undoCheckIn(id)).rejects.toThrow('rules.notBlank');
  });
});

describe('undoing a check-out', () => {
  let id;

  beforeEach(async () => {
    id = await app.visits.checkIn(FUJI_Q);
    await app.visits.checkOut(id);
  });

  it('works until 04:00', async () => {
    setClock('2027-01-08T03:59+09:00');
    await app.visits.undoCheckOut(id);
    expect(active()).toMatchObject({ id, exitAt: null });
    await app.visits.checkOut(id);
    setClock('2027-01-08T04:00+09:00');
    await expect(app.visits.undoCheckOut(id)).rejects.toThrow('rules.dayOver');
  });

  it('needs no other visit to be active', async () => {
    await app.visits.checkIn(DISNEYSEA);
    await expect(app.visits.undoCheckOut(id)).rejects.toThrow('rules.alreadyActive');
  });
});

describe('in the park', () => {
  let id;

  beforeEach(async () => {
    id = await app.visits.checkIn(FUJI_Q);
  });

  it('rides again as a new plain record, which Undo alone removes', async () => {
    await ride(app, id, { count: 3, waitMin: 45, seat: 'front' });
    at('10:00');
    const undo = await app.timeline.saveRide(id, uuid(), plainRide(FUJIYAMA));
    expect(active().rides[1]).toMatchObject({
      count: 1,
      waitMin: null,
      seat: '',
      at: '2027-01-07T01:00:00.000Z',
    });
    await ride(app, id, { attractionId: TAKABISHA });
    await undo();
    expect(active().rides).toMatchObject([{ count: 3 }, { attractionId: TAKABISHA }]);
    expect(xp(app)).toBe(190);
  });

  it('brings a deleted record back as it was', async () => {
    const rideId = await ride(app, id, { waitMin: 0, note: '最高' });
    const { rides } = active();
    const undo = await app.timeline.remove(id, 'rides', rideId);
    expect(xp(app)).toBe(150);
    await undo();
    expect(active().rides).toEqual(rides);
  });

  it('times a queue across a restart, and resumes it when boarding is undone', async () => {
    await app.timeline.startWaiting(id, TAKABISHA);
    at('09:23:40');
    app = await launch(app.device);
    await ride(app, id);
    const undo = await app.timeline.saveRide(id, uuid(), plainRide(TAKABISHA));
    expect(active()).toMatchObject({ queue: null, rides: [{ waitMin: null }, { waitMin: 23 }] });
    await undo();
    expect(active().queue).toEqual({
      attractionId: TAKABISHA,
      startedAt: '2027-01-07T00:00:00.000Z',
    });
  });

  it('takes no wait from a timer that was left running past the limit', async () => {
    await app.timeline.startWaiting(id, FUJIYAMA);
    at('19:01');
    await ride(app, id);
    expect(active()).toMatchObject({ queue: null, rides: [{ waitMin: null }] });
  });

  it('copies photos in under relative paths, and deletes only those copies with the visit', async () => {
    const original = app.device.temporaryFile('pixels');
    app.device.nextPick({ status: 'picked', uris: [original, 'file:///tmp/gone'] });
    const { files, failures } = await app.photoFiles.pick('library', 2);
    await app.timeline.addPhotos(id, files);
    expect(failures).toMatchObject([{ message: 'photos.unreadable' }]);
    expect(await app.device.documents.readText(active().photos[0].localUri)).toBe('pixels');

    await app.visits.remove(id);
    expect(await app.device.documents.list('photos')).toEqual([]);
    expect(app.device.disk.has(original)).toBe(true);
    expect([...app.device.storage.values.keys()].join()).not.toContain(id);
  });

  it('says so when the camera is refused', async () => {
    app.device.nextPick({ status: 'refused' });
    await expect(app.photoFiles.pick('camera', 1)).rejects.toThrow('photos.refused');
  });

  it('keeps a meal through a kill behind the camera, and drops only its unsaved picture', async () => {
    app.device.nextPick(['first', 'second']);
    const { files } = await app.photoFiles.pick('camera', 2);
    const kept = {
      visitId: id,
      mealId: uuid(),
      draft: { item: 'うどん', priceYen: '9', photo: files[1], time: null },
    };
    await app.mealDraft.keep(kept);
    app = await launch(app.device);
    expect(app.mealDraft.getState()).toEqual({ kept });

    await app.timeline.saveMeal(id, kept.mealId, { ...kept.draft, priceYen: 900 });
    await app.mealDraft.close(id, files);
    expect(await app.device.documents.sizeOf(files[0].localUri)).toBeNull();
    expect(await app.device.documents.readText(files[1].localUri)).toBe('second');
    expect(xp(app)).toBe(155);
  });
});

describe('what the catalog lacks', () => {
  it('is added once, and survives a restart and a catalog update', async () => {
    const [parkId, again] = await Promise.all(
      [1, 2].map(() => app.catalog.addPark('駅前ゆうえんち')),
    );
    const attractionId = await app.catalog.addAttraction(parkId, { name: '豆汽車', genre: 'kids' });
    const { catalog } = await launch(app.device);
    catalog.adopt({ version: 99, parks: [], attractions: [] });
    const { places } = catalog.getState();
    expect(again).toBe(parkId);
    expect(places.parks).toMatchObject([
      { id: parkId, name: '駅前ゆうえんち', timeZone: 'Asia/Tokyo' },
    ]);
    expect(places.attractionsOf(parkId)).toMatchObject([{ id: attractionId, genre: 'kids' }]);
  });

  it('is added to the park that its own has just been merged into', async () => {
    const { catalog, ownEntries } = await launch();
    const parkId = await catalog.addPark('Fujikyu');
    await ownEntries.merge(parkId, FUJI_Q);
    const id = await catalog.addAttraction(parkId, { name: '足湯', genre: 'other' });
    expect(catalog.getState().places.attraction(id).parkId).toBe(FUJI_Q);
  });

  it('still names a record whose id is unknown', () => {
    const { places } = app.catalog.getState();
    expect(places.attraction('moon-land.big-dipper')).toMatchObject({
      name: 'Big Dipper',
      parkId: 'moon-land',
    });
    expect(places.park('moon-land').name).toBe('Moon Land');
  });
});
