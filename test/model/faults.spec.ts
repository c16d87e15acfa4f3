import fc from 'fast-check';
import { createDice } from '../../dev/samples/dice';
import { DEEDS, World } from './world';

jest.mock('../../mobile/assets/catalog.json', () => jest.requireActual('./catalog').CATALOG);

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);

/** How often a deed is chosen, where that is not 4. */
const WEIGHTS = {
  ...{ checkIn: 12, ride: 12, undo: 12, share: 10, photo: 6, deleteRecord: 6, signal: 6 },
  ...{ deleteVisit: 2, undoCheckIn: 2, plan: 2, newPhone: 2, erase: 1, fillWithNotes: 1 },
};

const name = fc.oneof(
  ...Object.keys(DEEDS).map(each => ({ arbitrary: fc.constant(each), weight: WEIGHTS[each] ?? 4 })),
);
const mishap = fc.record({
  kind: fc.constantFrom('kill', 'writes', 'reads'),
  after: fc.oneof(fc.nat(1), fc.nat(6), fc.nat(60)),
  times: fc.constantFrom(1, 2, Infinity),
});
const step = fc.record({
  names: fc.oneof(fc.tuple(name), fc.array(name, { minLength: 1, maxLength: 3 })),
  mishap: fc.option(mishap, { freq: 2 }),
  seed: fc.noShrink(fc.nat(999_999)),
});
const steps = fc.noBias(fc.array(step, { maxLength: 60, size: 'max' }));

afterEach(() => {
  jest.useRealTimers();
  delete crypto.randomUUID;
});

it(
  'loses nothing that it acknowledged, and never has two active visits, whatever happens',
  async () => {
    const fates = {};
    function tally(deed, fate) {
      fates[deed] ??= { acknowledged: 0, refused: 0, killed: 0 };
      fates[deed][fate] += 1;
    }
    async function live(life) {
      jest.useFakeTimers({ now: Date.parse('2026-12-30T09:00+09:00') });
      const world = new World(tally);
      crypto.randomUUID = createDice(0).uuid;
      try {
        await world.passTime(world.launch());
        for (const each of life) {
          await world.step(each);
        }
        await world.finish();
      } finally {
        world.close();
      }
    }
    await fc.assert(fc.asyncProperty(steps, live), {
      numRuns: RUNS,
      seed: SEED,
      includeErrorInReport: true,
    });

    // An app that refused everything would lose nothing too.
    expect(Object.keys(DEEDS).filter(deed => !fates[deed]?.acknowledged)).toEqual([]);
    if (process.env.MODEL_RUNS) {
      console.table(fates);
    }
  },
  RUNS * 3000,
);
