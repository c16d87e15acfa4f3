import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { launch, setClock } from '../../../../test/support/app';
import { arbitraryLog, storeArbitraryLog } from '../../../../test/support/arbitraryLog';
import { backupOf, contentsOf, restoreInto } from '../../../../test/support/backups';
import { addsAnything } from '../../domain/backup/preview';

const SEEDED = { seed: 20260504, numRuns: 60 };
const KINDS = ['rides', 'meals', 'notes', 'photos'];

jest.setTimeout(120_000);
beforeEach(() => setClock('2026-05-04T12:00+09:00'));

async function appWith(log) {
  const app = await launch();
  await storeArbitraryLog(app, log);
  return app;
}

const withLists = (visit, change) => ({
  ...visit,
  ...Object.fromEntries(KINDS.map(kind => [kind, change(visit[kind])])),
});

it('brings back every field, photo byte and badge date of any log, for a free user', () =>
  fc.assert(
    fc.asyncProperty(arbitraryLog, async log => {
      const app = await appWith(log);
      const before = await contentsOf(app);
      const file = await backupOf(app);
      await app.eraseEverything();
      const erased = await launch(app.device);
      expect(await contentsOf(erased)).toEqual(await contentsOf(await launch()));

      await restoreInto(erased, file);

      const restored = await launch(app.device);
      expect(await contentsOf(restored)).toEqual(before);
      expect(restored.pro.getState().isPro).toBe(false);
    }),
    SEEDED,
  ));

it('loses no record of either side when two phones hold different parts of a log', () =>
  fc.assert(
    fc.asyncProperty(arbitraryLog, fc.infiniteStream(fc.nat(2)), async (log, dice) => {
      const phones = [await appWith(log), await launch()];
      const whole = await contentsOf(phones[0]);
      await restoreInto(phones[1], await backupOf(phones[0]));
      const records = whole.visits.flatMap(visit => KINDS.flatMap(kind => visit[kind]));
      const lostOn = new Map(records.map(({ id }) => [id, dice.next().value]));
      for (const [side, phone] of phones.entries()) {
        await phone.log.rewrite(
          whole.visits.map(({ id }) => id),
          visit => withLists(visit, list => list.filter(({ id }) => lostOn.get(id) !== side)),
        );
      }

      const { conflicts } = await restoreInto(phones[0], await backupOf(phones[1]));

      const inOrder = ({ visits, photos }) => ({
        photos,
        visits: visits.map(visit => withLists(visit, list => sortBy(list, ['id']))),
      });
      expect(inOrder(await contentsOf(phones[0]))).toEqual(inOrder(whole));
      expect(conflicts).toEqual([]);
    }),
    SEEDED,
  ));

it("leaves any phone's visits as they were and one active at most, and a second run writes nothing", () =>
  fc.assert(
    fc.asyncProperty(arbitraryLog, arbitraryLog, async (ours, theirs) => {
      const app = await appWith(ours);
      const file = await backupOf(await appWith(theirs));
      const before = app.log.history();

      await restoreInto(app, file);
      app.device.storage.writes = [];
      const second = await restoreInto(app, file);

      const visits = app.log.history();
      expect(visits).toHaveLength(ours.visits.length + theirs.visits.length);
      expect(visits).toEqual(expect.arrayContaining(before));
      expect(visits.filter(({ status }) => status === 'active').length).toBeLessThan(2);
      expect(addsAnything(second.gains)).toBe(false);
      expect(app.device.storage.writes).toEqual([]);
    }),
    SEEDED,
  ));
