import { launch } from '../../../../test/support/app';

const card = async () => ({});
const job = { name: 'summary', format: 'story', cards: [card] };
const cardsOn = device => [...device.disk.keys()].filter(uri => uri.endsWith('.png'));

test('cards go to the share sheet together and in order, as PNGs 1080 pixels wide', async () => {
  const { shareCards, device } = await launch();
  await shareCards({ name: 'timeline', format: 'square', cards: [card, card] });
  const [{ uris, mimeType, files }] = device.shared;
  expect(mimeType).toBe('image/png');
  expect(uris.map(uri => uri.split('/').at(-1))).toEqual([
    'hanken-timeline-1.png',
    'hanken-timeline-2.png',
  ]);
  expect(Buffer.from(files[1]).toString()).toBe('PNG 1080x1080');
});

test('cancelling the share sheet is no error', async () => {
  const { shareCards, device } = await launch();
  device.nextShare('cancelled');
  await expect(shareCards(job)).resolves.toBe('cancelled');
});

test('a failed render says so, offers nothing, and can be tried again', async () => {
  const { shareCards, device } = await launch();
  jest.spyOn(device.viewCapture, 'capture').mockRejectedValueOnce(new Error('No memory'));
  await expect(shareCards(job)).rejects.toThrow('shareCard.failed');
  expect(device.shared).toEqual([]);
  await expect(shareCards(job)).resolves.toBe('shared');
});

test('a share sheet that can’t open has a message of its own', async () => {
  const { shareCards, device } = await launch();
  jest.spyOn(device.shareSheet, 'share').mockRejectedValueOnce(new Error('No activity'));
  await expect(shareCards(job)).rejects.toThrow('shareCard.noSheet');
});

test('a card stays for the app that got it, until the next share or launch', async () => {
  const { shareCards, device } = await launch();
  await shareCards(job);
  await shareCards({ ...job, name: 'map' });
  expect(cardsOn(device)).toEqual(device.shared[1].uris);
  (await launch(device)).start()();
  await new Promise(setImmediate);
  expect(cardsOn(device)).toEqual([]);
});
