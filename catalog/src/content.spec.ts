import { checkCatalog } from './check';
import { needsReading } from './columns';

describe('the committed catalog', () => {
  let result;
  const ids = entries => entries.map(entry => entry.id);

  beforeAll(async () => {
    result = await checkCatalog();
  }, 30_000);

  it('has no faults, and its version and snapshot are current', () => {
    expect(result.faults).toEqual([]);
  });

  it('gives a reading to every Japanese name with kanji or Latin letters', () => {
    const { attractions } = result.catalog;
    expect(ids(attractions.filter(ride => needsReading(ride.nameJa) && !ride.reading))).toEqual([]);
  });

  it('lets no two rides of a park share a name or nickname', () => {
    const names = result.catalog.attractions.flatMap(({ parkId, name, nameJa, aliases }) =>
      [...new Set([name, nameJa ?? name, ...aliases])].map(text => `${parkId}: ${text}`),
    );
    expect(names.sort().filter((name, at) => name === names[at - 1])).toEqual([]);
  });

  it('names every Disney and Universal ride in Japanese', () => {
    const { parks, attractions } = result.catalog;
    const resorts = ids(
      parks.filter(park => /Disney|Universal|Epcot|Magic Kingdom/.test(park.name)),
    );
    expect(ids(attractions.filter(ride => resorts.includes(ride.parkId) && !ride.nameJa))).toEqual(
      [],
    );
  });
});
