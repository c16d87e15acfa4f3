import { randomUUID } from 'node:crypto';
import { LIMITS, PATHS } from '@hanken/contract';
import moment from 'moment-timezone';
import sharp from 'sharp';
import { outcome, type User } from './support/client';
import { canvas } from './support/fixtures';
import { useStage } from './support/stage';

const stage = useStage();
let user: User;
beforeEach(async () => {
  user = await stage.api.signIn();
});

describe('a shared photo', () => {
  it('joins the daily set at once, and names no author', async () => {
    expect(await stage.api.daily()).toEqual([]);
    const { key } = await stage.api.share(user);
    const photo = { key, parkId: 'seaside', takenOn: '2025-05-01', width: 64, height: 48 };
    await stage.api.http.get(PATHS.dailyPhotos).expect([{ ...photo, tag: user.tag }]);
  });

  it('is served upright, shrunk and without its position', async () => {
    const tagged = await canvas(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 37/1 58/1' } })
      .jpeg()
      .toBuffer();
    const { key } = await stage.api.share(user, {}, tagged);

    const [image, thumbnail] = await Promise.all(
      [PATHS.image(key), PATHS.thumbnail(key)].map(async path => {
        const { body } = await stage.api.http.get(path).expect('Content-Type', 'image/jpeg');
        const { width, height, exif, xmp, iptc, icc } = await sharp(body).metadata();
        return { width, height, exif, xmp, iptc, icc };
      }),
    );
    expect(image).toEqual({ width: 1200, height: 1600 });
    expect(thumbnail).toEqual({ width: 360, height: 480 });
    expect(await stage.api.daily()).toMatchObject([{ width: 1200, height: 1600 }]);
  });

  it('stays out of sight on the day of the visit', async () => {
    const takenOn = moment.tz('Asia/Tokyo').format('YYYY-MM-DD');
    const { key } = await stage.api.share(user, { takenOn });
    expect(await stage.api.daily()).toEqual([]);
    await stage.api.image(key).expect(404);
  });

  it('is stored once however often it is sent, and for one account alone', async () => {
    const { id, key } = await stage.api.share(user);
    expect((await stage.api.upload(user, { id: id.toUpperCase() })).body).toEqual({ key });
    expect(outcome(await stage.api.upload(await stage.api.signIn(), { id }))).toBe(
      'photo_id_taken',
    );
    expect(await stage.files()).toHaveLength(2);
  });
});

describe('an upload is refused', () => {
  it.each(
    [
      ['unknown_park', { parkId: 'atlantis' }],
      ['unknown_park', { parkId: 'sea\0side' }],
      ['impossible_date', { takenOn: '2025-02-30' }],
      ['impossible_date', { takenOn: '2999-01-01' }],
      ['impossible_date', { parkId: 'long-gone' }],
      ['invalid_request', { id: '1' }],
      ['invalid_request', { parkId: 'x'.repeat(2000) }],
      ['not_an_image', {}, Buffer.from('<html>Log in to the Wi-Fi</html>')],
      ['file_too_large', {}, Buffer.alloc(LIMITS.photoBytes + 1)],
    ].map(([code, fields, file]) => ({ code, fields, file })),
  )('with $code (case $#), and leaves its id free for a retry', async ({ code, fields, file }) => {
    const id = randomUUID();
    expect(outcome(await stage.api.upload(user, { id, ...fields }, file))).toBe(code);
    expect(await stage.files()).toEqual([]);
    expect(outcome(await stage.api.upload(user, { id }))).toBe(201);
  });

  it('past the size limit, but not at it', async () => {
    const padded = Buffer.concat([await canvas(8, 8).jpeg().toBuffer()], LIMITS.photoBytes);
    expect(outcome(await stage.api.upload(user, {}, padded))).toBe(201);
  });

  it('with no file, or a file under another name', async () => {
    const form = () =>
      stage.api.http
        .post(PATHS.photos)
        .set(user.headers)
        .field({ parkId: 'seaside', takenOn: '2025-05-01' });
    await form().expect(400, /file field/);
    await form()
      .attach('picture', Buffer.from('x'), 'x.jpg')
      .expect(400, /picture/);
  });

  it("past the day's limit, though a retry is still answered", async () => {
    const first = await stage.api.share(user);
    for (let sent = 1; sent < LIMITS.photosPerAccountPerDay; sent++) {
      await stage.api.share(user);
    }
    const refused = await stage.api.upload(user);
    expect(outcome(refused)).toBe('too_many_photos');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(80_000);
    expect((await stage.api.upload(user, { id: first.id })).body).toEqual({ key: first.key });
    expect(await stage.files()).toHaveLength(2 * LIMITS.photosPerAccountPerDay);
  });
});

describe('a withdrawal', () => {
  it('needs no token, and takes the image from the disk and from caches', async () => {
    const [gone, kept] = [await stage.api.share(user), await stage.api.share(user)];
    const { etag } = (await stage.api.image(gone.key).expect('Cache-Control', /no-cache/)).headers;
    await stage.api.image(gone.key).set('If-None-Match', etag).expect(304);
    await stage.api.logout(user);

    await stage.api.withdraw(gone.id, gone.id).expect(204);

    await stage.api.image(gone.key).set('If-None-Match', etag).expect(404);
    await stage.api.http.get(PATHS.thumbnail(gone.key)).expect(404);
    expect(await stage.api.dailyKeys()).toEqual([kept.key]);
    expect(await stage.files()).toHaveLength(2);
    await stage.api.withdraw(gone.id).expect(204);
  });

  it('refuses a late upload, even one that never arrived before', async () => {
    const ids = [(await stage.api.share(user)).id, randomUUID()];
    await stage.api.withdraw(...ids).expect(204);
    for (const id of ids) {
      expect(outcome(await stage.api.upload(user, { id }))).toBe('photo_withdrawn');
    }
  });

  it("can't be made from a photo's public key", async () => {
    const { id, key } = await stage.api.share(user);
    await stage.api.withdraw(key).expect(400);
    const row = JSON.stringify(await stage.prisma.photo.findMany());
    expect(row).not.toContain(id.slice(-12));
  });

  it('is limited for unknown ids alone', async () => {
    const { id, key } = await stage.api.share(user);
    const strict = await stage.addServer({ CLIENT_LIMIT_SCALE: '0.0001' });
    await strict.withdraw(randomUUID(), randomUUID()).expect(429);
    await strict.withdraw(id).expect(204);
    await strict.image(key).expect(404);
  });
});

it.each(['p/0123', 'p/%00', 'p/..%2Fsecret', 'q/0123'])(
  'serves no image for the key %s',
  async key => {
    expect(outcome(await stage.api.image(key))).toBe('not_found');
  },
);
