import { v4 as uuid } from 'uuid';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import { launch, setClock } from '../../../../test/support/app';
import { aVisit, DISNEYSEA, FUJI_Q, FUJIYAMA, ride, seed } from '../../../../test/support/visits';
import { wallTimeOf } from '../../domain/time';
import { minutesInPark, timelineOf } from '../../domain/visits/timeline';
import { retime, suggestedExit, timesOf } from '../../domain/visits/times';

const ANAHEIM = 'disneyland';

const phoneIn = (zone, rest = {}) =>
  createTestDevice({ ...rest, locale: { languages: () => ['en'], timeZone: () => zone } });

async function checkedInAt(time, parkId = FUJI_Q) {
  setClock(time);
  const app = await launch();
  const id = await app.visits.checkIn(parkId);
  return { app, id, visit: () => app.log.visit(id) };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the park’s zone', () => {
  it('keeps 1 January in Japan on a phone that has moved to Los Angeles', async () => {
    const { app, id } = await checkedInAt('2027-01-01T08:30+09:00');
    const abroad = await launch(phoneIn('America/Los_Angeles', { storage: app.device.storage }));
    expect(abroad.log.getState().ledger.entries).toMatchObject([{ id, date: '2027-01-01' }]);
    expect(timesOf(abroad.log.visit(id)).entry).toBe('2027-01-01T08:30');
  });

  it('keeps an Anaheim exit of 21:00 through two saves from Tokyo', async () => {
    const { app, id } = await checkedInAt('2027-01-04T09:00-08:00', ANAHEIM);
    setClock('2027-01-06T12:00+09:00');
    await app.visits.setTimes(id, { entry: '2027-01-04T09:00', exit: '2027-01-04T21:00' });
    for (let round = 0; round < 2; round++) {
      const reopened = await launch(app.device);
      await reopened.visits.setTimes(id, timesOf(reopened.log.visit(id)));
      expect(reopened.log.visit(id).exitAt).toBe('2027-01-05T05:00:00.000Z');
    }
  });

  it('is the phone’s on arriving at a park that the user added from home', async () => {
    const { catalog, device } = await launch();
    const parkId = await catalog.addPark('Knoebels');
    setClock('2026-07-04T12:00-04:00');
    const there = await launch(phoneIn('America/New_York', { storage: device.storage }));
    const id = await there.visits.checkIn(parkId);
    expect(timesOf(there.log.visit(id)).entry).toBe('2026-07-04T12:00');
    const home = await launch(device);
    expect(home.catalog.getState().places.park(parkId).timeZone).toBe('America/New_York');
  });

  it('is Japan’s for a park added on a phone whose zone is unknown', async () => {
    const app = await launch(phoneIn('GMT+09:00'));
    const id = await app.visits.checkIn(await app.catalog.addPark('屋上遊園地'));
    expect(app.log.visit(id).timeZone).toBe('Asia/Tokyo');
  });

  it('gives a 00:30 ride to the entry date, after the evening’s rides', async () => {
    const { app, id, visit } = await checkedInAt('2026-12-31T20:00+09:00');
    setClock('2027-01-01T01:00+09:00');
    const late = await ride(app, id, { time: '00:30' });
    const evening = await ride(app, id, { time: '21:00' });
    expect(visit().date).toBe('2026-12-31');
    expect(timelineOf(visit()).map(item => item.id)).toEqual([evening, late]);
  });
});

describe('closing at 04:00', () => {
  it.each([
    ['an ordinary night', FUJI_Q, '2027-01-07T09:00+09:00', '2027-01-08T04:00+09:00'],
    ['an entry after midnight', FUJI_Q, '2027-01-07T00:30+09:00', '2027-01-08T04:00+09:00'],
    [
      'the night the clocks go forward',
      ANAHEIM,
      '2026-03-07T10:00-08:00',
      '2026-03-08T04:00-07:00',
    ],
    ['the night they go back', ANAHEIM, '2026-10-31T10:00-07:00', '2026-11-01T04:00-08:00'],
  ])('happens at launch after %s', async (_, parkId, entry, end) => {
    const { app, id } = await checkedInAt(entry, parkId);
    setClock(Date.parse(end) - 1);
    expect((await launch(app.device)).log.getState().active.id).toBe(id);
    setClock(end);
    const { log } = await launch(app.device);
    expect(log.getState().active).toBeNull();
    expect(log.visit(id)).toMatchObject({ status: 'closed', exitAt: null });
    expect(minutesInPark(log.visit(id))).toBeNull();
  });

  it.each([
    ['on return to the foreground', app => app.device.setForeground(true), 0],
    ['on a timer', () => {}, 60_000],
  ])('happens %s', async (_, trigger, wait) => {
    const { app, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    jest.restoreAllMocks();
    jest.useFakeTimers({ now: Date.parse('2027-01-08T04:00+09:00') });
    const stop = app.start();
    trigger(app);
    await jest.advanceTimersByTimeAsync(wait);
    expect(visit().status).toBe('closed');
    stop();
  });

  it('happens before a write, and a form left open still saves to its own visit', async () => {
    const { app, id, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    setClock('2027-01-08T09:00+09:00');
    const next = await app.visits.checkIn(DISNEYSEA);
    await ride(app, id);
    expect(visit()).toMatchObject({ status: 'closed', exitAt: null });
    expect(wallTimeOf(visit().rides[0].at, 'Asia/Tokyo')).toBe('2027-01-07T09:00');
    expect(app.log.visit(next).rides).toEqual([]);
  });

  it('lets an all-nighter carry on that day with the same companions', async () => {
    const { app, id } = await checkedInAt('2026-12-31T20:00+09:00');
    await app.visits.setDetails(id, { companions: ['家族'] });
    setClock('2027-01-01T04:10+09:00');
    await app.log.closeOverdue();
    const next = await app.visits.stayOn(id);
    expect(app.log.visit(next)).toMatchObject({
      parkId: FUJI_Q,
      date: '2027-01-01',
      companions: ['家族'],
      status: 'active',
    });
    setClock('2027-01-02T05:00+09:00');
    await expect(app.visits.stayOn(id)).rejects.toThrow('rules.dayOver');
  });
});

describe('entry and exit', () => {
  it.each([
    ['at once', '2027-01-07T09:00+09:00'],
    ['with the clock set back', '2027-01-07T07:00+09:00'],
  ])('checks out %s, a second after entry', async (_, time) => {
    const { app, id, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    setClock(time);
    await app.visits.checkOut(id);
    await app.visits.setTimes(id, timesOf(visit()));
    expect(visit().exitAt).toBe('2027-01-07T00:00:01.000Z');
  });

  it.each([
    ['09:00', '08:59', 'rules.exitBeforeEntry'],
    ['09:00', '09:00', 'rules.exitBeforeEntry'],
    ['09:00', '12:01', 'rules.future'],
    ['12:01', null, 'rules.future'],
  ])('refuses %s to %s at noon', async (entry, exit, message) => {
    const { app, id, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    const before = visit();
    setClock('2027-01-07T12:00+09:00');
    const times = { entry: `2027-01-07T${entry}`, exit: exit && `2027-01-07T${exit}` };
    await expect(app.visits.setTimes(id, times)).rejects.toThrow(message);
    expect(visit()).toBe(before);
  });

  it.each([
    ['09:00', '2027-01-08T00:30', '2027-01-08T00:30'],
    ['09:00', '2027-01-08T04:00', '2027-01-07T18:00'],
    ['18:00', '2027-01-09T12:00', '2027-01-07T21:00'],
    ['22:00', '2027-01-09T12:00', '2027-01-08T04:00'],
  ])('suggests an exit after an entry at %s, when it is %s', (entry, clock, exit) => {
    const now = Date.parse(`${clock}+09:00`);
    expect(suggestedExit(`2027-01-07T${entry}`, 'Asia/Tokyo', now)).toBe(exit);
  });

  it('refuses a ride in the future', async () => {
    const { app, id } = await checkedInAt('2027-01-07T09:00+09:00');
    await expect(ride(app, id, { time: '09:01' })).rejects.toThrow('rules.future');
  });

  it('keeps the order of what is logged after check-out, and a photo with its meal', async () => {
    const { app, id, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    setClock('2027-01-07T22:00+09:00');
    await app.visits.checkOut(id);
    app.device.nextPick(['pixels']);
    const [photo] = (await app.photoFiles.pick('library', 1)).files;
    const [lunch, udon] = [uuid(), { item: 'うどん', priceYen: null, photo }];
    const first = await ride(app, id);
    await app.timeline.saveMeal(id, lunch, { ...udon, time: null });
    const last = await ride(app, id);
    expect(timelineOf(visit()).map(item => item.id)).toEqual([first, lunch, last]);
    await app.timeline.saveMeal(id, lunch, { ...udon, time: '12:00' });
    expect(visit().photos).toMatchObject([{ takenAt: '2027-01-07T03:00:00.000Z' }]);
  });

  it('keeps records that the new times leave outside', async () => {
    const { app, id, visit } = await checkedInAt('2027-01-07T09:00+09:00');
    await ride(app, id);
    const { rides } = visit();
    setClock('2027-01-07T18:00+09:00');
    await app.visits.setTimes(id, { entry: '2027-01-07T11:00', exit: '2027-01-07T12:00' });
    expect(visit()).toMatchObject({ rides, status: 'closed', isBackfilled: false });
  });

  it('moves records with their visit, to the same time across daylight saving', () => {
    const timeZone = 'America/Los_Angeles';
    const winter = aVisit('2027-01-04T09:00-08:00', { timeZone, rides: [FUJIYAMA] });
    const summer = retime(
      winter,
      { entry: '2026-07-01T08:00', exit: null },
      Date.parse('2027-01-07'),
    );
    expect(summer).toMatchObject({ date: '2026-07-01', isBackfilled: true, status: 'closed' });
    expect(wallTimeOf(summer.rides[0].at, timeZone)).toBe('2026-07-01T09:00');
  });

  it('sorts New Year’s Eve in California after New Year’s morning in Japan', async () => {
    const app = await launch();
    const eve = aVisit('2025-12-31T20:00-08:00', { timeZone: 'America/Los_Angeles' });
    await seed(app, [eve, aVisit('2026-01-01T09:00+09:00')]);
    const { entries } = (await launch(app.device)).log.getState().ledger;
    expect(entries.map(entry => entry.date)).toEqual(['2025-12-31', '2026-01-01']);
  });

  it('sorts history by entry time, not by when a visit was made', async () => {
    const app = await launch();
    await seed(
      app,
      ['2025-05-01', '2026-05-01', '2024-05-01'].map(date => aVisit(`${date}T10:00+09:00`)),
    );
    const { entries } = (await launch(app.device)).log.getState().ledger;
    expect(entries.map(entry => entry.date)).toEqual(['2026-05-01', '2025-05-01', '2024-05-01']);
  });
});
