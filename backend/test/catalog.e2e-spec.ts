import { PATHS } from '@hanken/contract';
import { eventually } from './support/eventually';
import { park, PARKS, release } from './support/fixtures';
import { useStage } from './support/stage';

const stage = useStage({ published: false });
const download = (since?: unknown) => stage.api.http.get(PATHS.catalog).query({ since });
const live = release(5);

beforeEach(async () => {
  await stage.prisma.catalogRelease.deleteMany();
  await stage.publish(live);
  await eventually(() => download().expect(live.catalog));
});

describe('a download', () => {
  it('holds everything for an older phone, and nothing for the others', async () => {
    await download(4).expect(200, live.catalog);
    await download(5).expect(200, { version: 5, parks: [], attractions: [] });
    await download(6).expect(200, { version: 5, parks: [], attractions: [] });
  });

  it('is an empty version 0 until something is published', async () => {
    await stage.prisma.catalogRelease.deleteMany();
    await eventually(() => download().expect(200, { version: 0, parks: [], attractions: [] }));
  });

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', undefined],
  ])('for a client that accepts %s is encoded as %s', async (accepted, encoding) => {
    const response = await fetch(stage.api.url + PATHS.catalog, {
      headers: { 'Accept-Encoding': accepted },
    });
    expect(response.headers.get('Content-Encoding') ?? undefined).toBe(encoding);
    expect(response.headers.get('Vary')).toBe('Accept-Encoding');
    expect(await response.json()).toEqual(live.catalog);
  });

  it.each(['-1', '1.5', 'latest'])('is refused since %s', since =>
    download(since).expect(400, /since/),
  );
});

describe('publishing', () => {
  it('reaches a running server, its ETag and its uploads', async () => {
    const { etag } = (await download()).headers;
    await download().set('If-None-Match', etag).set('Cache-Control', 'no-cache').expect(304);

    const next = release(6, [...PARKS, park('brand-new')]);
    expect(await stage.publish(next)).toEqual({
      liveVersion: 5,
      changes: ['+ park brand-new: brand-new'],
      refusals: [],
    });

    await eventually(() => download(5).set('If-None-Match', etag).expect(200, next.catalog));
    await stage.api.share(await stage.api.signIn(), { parkId: 'brand-new' });
  });

  it('the live release again changes nothing', async () => {
    expect(await stage.publish(live)).toEqual({ liveVersion: 5, changes: [], refusals: [] });
  });

  const others = PARKS.slice(1);
  it.each([
    ['"seaside" was removed', release(6, others)],
    ['add "seaside" to its aliases', release(6, [park('seaside', { name: 'Bay' }), ...others])],
    ['already published with other content', release(5, [...PARKS, park('brand-new')])],
    ['older than the live version', release(4)],
    ['row 3: bad', { ...release(6), faults: [{ file: 'parks.csv', row: 3, message: 'bad' }] }],
  ])('is refused with "%s"', async (reason, next) => {
    expect((await stage.publish(next)).refusals).toEqual([expect.stringContaining(reason)]);
    expect(await stage.prisma.catalogRelease.findMany()).toMatchObject([{ hash: live.hash }]);
  });

  it("from two branches at once never drops the other's park", async () => {
    const reviews = await Promise.all([
      stage.publish(release(6, [...PARKS, park('one')])),
      stage.publish(release(7, [...PARKS, park('two')])),
    ]);
    expect(reviews.filter(({ refusals }) => refusals.length === 0)).toHaveLength(1);
  });
});
