import { unlink } from '../../../../test/doubles/native/fileSystem';
import { phone, PLATFORMS, resetPhone } from '../../../../test/doubles/native/phone';
import { createFolder } from './folder';

const folder = createFolder('/app/Documents');

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => resetPhone(os));

  test('writes text under new parents, and replaces it', async () => {
    await folder.writeText('a/b/log.json', 'a much longer text');
    await folder.writeText('a/b/log.json', '半券 🎢');
    expect(await folder.readText('a/b/log.json')).toBe('半券 🎢');
    expect(await folder.sizeOf('a/b/log.json')).toBe(11);
  });

  test('appends and reads every byte value, from views of a larger buffer', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await folder.appendBytes('out/backup.zip', bytes.subarray(0, 100));
    await folder.appendBytes('out/backup.zip', bytes.subarray(100));
    expect(await folder.readBytes('out/backup.zip', 0, 256)).toEqual(bytes);
  });

  test.each([
    [1, 9, [2, 3]],
    [3, 9, []],
    [7, 9, []],
    [0, 0, []],
  ])('reads three bytes from %i for %i as %j', async (offset, length, expected) => {
    await folder.appendBytes('three', Uint8Array.of(1, 2, 3));
    expect([...(await folder.readBytes('three', offset, length))]).toEqual(expected);
  });

  test('a missing file has no size, and reading it fails rather than giving nothing', async () => {
    expect(await folder.sizeOf('gone')).toBeNull();
    await expect(folder.readText('gone')).rejects.toThrow();
    await expect(folder.readBytes('gone', 0, 1)).rejects.toThrow();
  });

  test('lists files without subfolders, and nothing once the folder is removed', async () => {
    await folder.writeText('photos/1.jpg', '');
    await folder.writeText('photos/small/1.jpg', '');
    expect(await folder.list('photos')).toEqual(['1.jpg']);

    await folder.remove('photos');
    await folder.remove('photos');
    expect(await folder.list('photos')).toEqual([]);
    expect(phone.files.size).toBe(0);
  });

  test('reports a file that could not be removed', async () => {
    await folder.writeText('kept', '');
    unlink.mockRejectedValueOnce(new Error('EIO'));
    await expect(folder.remove('kept')).rejects.toThrow('EIO');
  });

  test('copies from the address of another folder, whatever its root is called', async () => {
    const other = createFolder('/Users/半 券/Caches');
    await other.writeText('card.png', 'card');
    await folder.copyIn(other.uriOf('card.png'), 'cards/1.png');
    expect(await folder.readText('cards/1.png')).toBe('card');
  });
});
