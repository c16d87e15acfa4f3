import fc from 'fast-check';
import { ledgerOf } from '../../mobile/src/domain/progress/ledger';
import { Refusal } from '../../mobile/src/domain/refusal';
import { HOUR } from '../../mobile/src/domain/time';
import { createMemoryBackend } from '../doubles/memoryBackend';
import { PhoneStorage } from '../doubles/phoneStorage';
import { proBilling } from '../doubles/testBilling';
import { createTestDevice } from '../doubles/testDevice';
import { launch } from '../support/app';
import { ACTIONS, checkIn } from './user';

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'];

const settle = () => jest.advanceTimersByTimeAsync(0);

/** One phone, the app that runs on it, and all that the app has ever acknowledged. */
class World {
  known = new Map();
  zone = ZONES[0];

  async boot(kept = {}) {
    const device = createTestDevice({
      ...kept,
      locale: { languages: () => ['en'], timeZone: () => this.zone },
    });
    this.backend ??= createMemoryBackend(device.disk);
    this.app = await launch(device, { backend: this.backend, billing: proBilling() });
    this.stop = this.app.start();
    await settle();
  }

  /** The old process keeps a storage of its own, so nothing that it still does can land. */
  async kill() {
    const { storage, documents, keychain } = this.app.device;
    const copy = new PhoneStorage(storage.values);
    storage.failWrites();
    this.stop();
    await this.boot({ storage: copy, documents, keychain });
  }

  async act(name, pick) {
    const { app, known } = this;
    const id = [...known.keys()].reverse()[pick % 4 === 0 ? (pick >> 2) % known.size : 0];
    try {
      await app.log.load(id ? [id] : []);
      await ((id && ACTIONS[name]) || checkIn)({ app, known, id, pick });
    } catch (error) {
      // A refusal has a message for the user. Anything else is a bug.
      expect(error).toBeInstanceOf(Refusal);
    }
  }

  async verify() {
    const { log, faults, device } = this.app;
    const shownBeforeLoading = log.getState().ledger;
    await log.loadAll();
    const visits = log.history();
    const held = visits.map(({ id, rides, meals, notes, photos }) => [
      id,
      new Set([...rides, ...meals, ...notes, ...photos].map(record => record.id)),
    ]);
    expect(new Map(held)).toEqual(this.known);
    expect(visits.filter(visit => visit.status === 'active').length).toBeLessThanOrEqual(1);
    expect(shownBeforeLoading).toEqual(ledgerOf(visits));
    expect(faults.getState()).toEqual({});
    for (const photo of visits.flatMap(visit => visit.photos)) {
      expect(await device.documents.readText(photo.localUri)).toBe('pixels');
    }
  }
}

const MISHAPS = {
  kill: world => world.kill(),
  verify: world => world.verify(),
  failWrite: (world, pick) =>
    world.app.device.storage.failWrites({ after: pick % 3, times: 1 + (pick % 2) }),
  async killMidWrite(world, pick) {
    world.app.device.storage.failWrites({ after: pick % 3 });
    await world.act(Object.keys(ACTIONS)[pick % 13], pick);
    await world.kill();
  },
  clockJump: (_, pick) => jest.setSystemTime(Date.now() + ((pick % 60) - 20) * HOUR),
  zoneJump: (world, pick) => (world.zone = ZONES[pick % ZONES.length]),
  wait: (_, pick) => jest.advanceTimersByTimeAsync(pick * 100),
  connection: (world, pick) => world.app.device.setOnline(pick % 2 === 0),
  foreground: (world, pick) => world.app.device.setForeground(pick % 2 === 0),
};

const step = fc.tuple(
  fc.constantFrom(
    'checkIn',
    'checkIn',
    'ride',
    'photo',
    ...Object.keys({ ...ACTIONS, ...MISHAPS }),
  ),
  fc.noBias(fc.nat(999)),
);

afterEach(() => jest.useRealTimers());

it(
  'loses nothing that it acknowledged, and never has two active visits, whatever happens',
  async () => {
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 60, size: 'max' }),
      async steps => {
        jest.useFakeTimers({ now: Date.parse('2026-12-30T09:00+09:00') });
        const world = new World();
        await world.boot();
        await world.app.session.requestCode('register', 'user@example.com');
        await world.app.session.signIn('user@example.com', world.backend.inbox[0].code);
        await world.app.photoSharing.setOptIn(true);

        for (const [name, pick] of steps) {
          await (MISHAPS[name] ? MISHAPS[name](world, pick) : world.act(name, pick));
          await settle();
        }
        await world.verify();
        await world.kill();
        await world.verify();
        world.stop();
      },
    );
    await fc.assert(property, { numRuns: RUNS, seed: Number(process.env.MODEL_SEED ?? 1) });
  },
  RUNS * 2000,
);
