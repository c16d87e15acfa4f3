import sharp from 'sharp';
import { canvas } from '../../test/support/fixtures';
import { reEncode } from './re-encode';

it('keeps no metadata, and nothing appended to the file', async () => {
  const tagged = await canvas(40, 30)
    .withExif({ IFD0: { Artist: 'private' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">private</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(tagged.includes('private')).toBe(true);
  const { image, thumbnail } = await reEncode(Buffer.concat([tagged, Buffer.from('private')]));
  expect(Buffer.concat([image, thumbnail]).includes('private')).toBe(false);
});

it.each([
  [40, 30, 40, 30],
  [3200, 1600, 1600, 800],
  [1, 8000, 1, 1600],
])('turns %i×%i into %i×%i', async (fromWidth, fromHeight, width, height) => {
  const upload = await canvas(fromWidth, fromHeight).png().toBuffer();
  expect(await reEncode(upload)).toMatchObject({ width, height });
});

it.each([
  ['CMYK', canvas(8, 8).toColourspace('cmyk').jpeg(), [0, 128, 128]],
  ['wide-gamut', canvas(8, 8).withIccProfile('p3').jpeg(), [0, 128, 128]],
  ['16-bit', canvas(8, 8).toColourspace('rgb16').png(), [0, 128, 128]],
  ['grey', canvas(8, 8).toColourspace('b-w').png(), [114, 114, 114]],
  ['transparent', canvas(8, 8).ensureAlpha(0).png(), [255, 255, 255]],
])('keeps the look of a %s image', async (_kind, upload, colour) => {
  const pixels = await sharp((await reEncode(await upload.toBuffer())).image)
    .raw()
    .toBuffer();
  colour.forEach((value, channel) => expect(Math.abs(pixels[channel] - value)).toBeLessThan(24));
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a GIF', () => canvas(8, 8).gif().toBuffer()],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
  ],
  ['half a JPEG', async () => (await canvas(800, 600).jpeg().toBuffer()).subarray(0, 1500)],
])('refuses %s', async (_kind, make) => {
  await expect(reEncode(await make())).rejects.toMatchObject({ code: 'not_an_image' });
});

it('refuses too many pixels from the header alone', async () => {
  const header = (await canvas(5001, 5000).jpeg().toBuffer()).subarray(0, 2000);
  await expect(reEncode(header)).rejects.toMatchObject({ code: 'too_many_pixels' });
});
