import fc from 'fast-check';
import { createDice } from '../../dev/samples/dice';
import { DEEDS, World } from './world';

jest.mock('../../mobile/assets/catalog.json', () => jest.requireActual('./catalog').CATALOG);

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);

/** How often a deed is chosen, where that is not 4. */
const WEIGHTS = {
  checkIn: 12,
  ride: 12,
  undo: 12,
  share: 10,
  photo: 6,
  deleteRecord: 6,
  signal: 6,
  deleteVisit: 2,
  undoCheckIn: 2,
  plan: 2,
  newPhone: 2,
  signOut: 1,
  optOut: 1,
  erase: 1,
  fillWithNotes: 1,
};

/** A life draws on one of these. The short ones reach states that take many related deeds. */
const HABITS = [
  Object.keys(DEEDS).join(' '),
  'checkIn stayOn checkOut undoCheckOut ride deleteRecord undo move deleteVisit clockJump',
  'checkIn photo share withdraw signOut optOut deletePhoto deleteVisit signal connection wait erase',
  'checkIn undoCheckOut meal share deletePhoto deleteVisit move backUp restore erase relaunch',
  'addPark addAttraction merge backfill ride riddenBefore importList undoImport backUp restore',
];

const mishap = fc.record({
  kind: fc.constantFrom('kill', 'writes', 'reads'),
  after: fc.oneof(fc.nat(1), fc.nat(6), fc.nat(60)),
  times: fc.constantFrom(1, 2, Infinity),
});

function livesOf(habits: string) {
  const name = fc.oneof(
    ...habits
      .split(' ')
      .map(each => ({ arbitrary: fc.constant(each), weight: WEIGHTS[each] ?? 4 })),
  );
  const step = fc.record({
    names: fc.oneof(fc.tuple(name), fc.array(name, { minLength: 1, maxLength: 3 })),
    mishap: fc.option(mishap, { freq: 2 }),
    seed: fc.noShrink(fc.nat(999_999)),
  });
  return fc.array(step, { maxLength: 60, size: 'max' });
}

const lives = fc.noBias(
  fc.oneof(...HABITS.map((each, index) => ({ arbitrary: livesOf(each), weight: index ? 1 : 4 }))),
);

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
    await fc.assert(fc.asyncProperty(lives, live), {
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
