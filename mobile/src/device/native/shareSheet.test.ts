import { phone, resetPhone } from '../../../../test/doubles/native/phone';
import { createFolder } from './folder';
import { shareSheet } from './shareSheet';

const cards = ['1.png', '2.png'].map(createFolder('/app/Caches').uriOf);

beforeEach(() => resetPhone('android'));

test('offers one file as one, and several as several', async () => {
  expect(await shareSheet.share([cards[0]], 'image/png')).toBe('shared');
  expect(await shareSheet.share(cards, 'image/png')).toBe('shared');
  expect(phone.shared).toEqual([
    { files: [cards[0]], type: 'image/png', several: false },
    { files: cards, type: 'image/png', several: true },
  ]);
});

test('closing the sheet is no error', async () => {
  phone.user = 'cancels';
  expect(await shareSheet.share(cards, 'image/png')).toBe('cancelled');
});

test('a sheet that cannot open is one', async () => {
  await expect(shareSheet.share(['file:///elsewhere/1.png'], 'image/png')).rejects.toThrow();
});
