import { launch } from '../../../../test/support/app';
import { anAttraction, aPark } from '../../../../test/support/places';
import { FUJI_Q } from '../../../../test/support/visits';
import bundled from '../../../assets/catalog.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function offerAfterUpdate(app, { parks = [], attractions = [] }) {
  const stop = app.mergeOffer.start();
  app.catalog.adopt({
    version: app.catalog.getState().catalog.version + 1,
    parks: [...bundled.parks, ...parks],
    attractions: [...bundled.attractions, ...attractions],
  });
  jest.runOnlyPendingTimers();
  stop();
  return app.mergeOffer.getState().offer;
}

test('an update that lists an added park brings an offer, until it is declined', async () => {
  const app = await launch();
  const id = await app.catalog.addPark('きつねランド');
  expect(offerAfterUpdate(app, {})).toBeNull();

  const update = { parks: [aPark('kitsune-land', { nameJa: 'キツネ・ランド' })] };
  const offer = offerAfterUpdate(app, update);
  expect(offer).toMatchObject({ entry: { id }, target: { id: 'kitsune-land' } });
  expect(app.catalog.own.getState().parks).toHaveLength(1);

  await app.mergeOffer.decline(offer);
  expect(app.mergeOffer.getState().offer).toBeNull();
  expect(offerAfterUpdate(await launch(app.device), update)).toBeNull();
});

test.each([
  ['Raijin', [`${FUJI_Q}.raijin-the-ride`], `${FUJI_Q}.raijin-the-ride`],
  ['Thunderbrid', [`${FUJI_Q}.thunderbird`], `${FUJI_Q}.thunderbird`],
  ['Raijin', [`${FUJI_Q}.raijin-junior`, `${FUJI_Q}.raijin`], `${FUJI_Q}.raijin`],
  ['Raijin', [`${FUJI_Q}.raijin-red`, `${FUJI_Q}.raijin-blue`], undefined],
  ['Raijin', ['yomiuriland.raijin'], undefined],
])(
  'an attraction added as %s, after an update with %j, is offered %s',
  async (name, ids, offered) => {
    const app = await launch();
    await app.catalog.addAttraction(FUJI_Q, { name, genre: 'coaster' });
    const attractions = ids.map(id => anAttraction(id));
    expect(offerAfterUpdate(app, { attractions })?.target.id).toBe(offered);
  },
);
