import { MAX_BATCH_KEYS, MAX_READABLE_BYTES, PhoneStorage } from './phoneStorage';
import { createTestDevice } from './testDevice';

describe('PhoneStorage', () => {
  it('writes a value over 2 MB but cannot read it back', async () => {
    const storage = new PhoneStorage();
    await storage.setMany({ large: 'あ'.repeat(MAX_READABLE_BYTES / 2), small: 'a' });
    await expect(storage.getMany(['small', 'large'])).rejects.toThrow('CursorWindow');
    await expect(storage.getMany(['small', 'none'])).resolves.toEqual({ small: 'a', none: null });
  });

  it('refuses a batch over 999 keys', async () => {
    const keys = Array.from({ length: MAX_BATCH_KEYS + 1 }, (_, index) => `${index}`);
    await expect(new PhoneStorage().getMany(keys)).rejects.toThrow('too many SQL variables');
  });

  it('fails only the writes it was told to', async () => {
    const storage = new PhoneStorage();
    storage.failWrites({ after: 1, times: 2 });
    await Promise.allSettled(['a', 'b', 'c', 'd'].map(key => storage.setMany({ [key]: '1' })));
    expect(storage.writes.flatMap(write => write.keys)).toEqual(['a', 'd']);
  });

  it('keeps none of a batch that does not fit', async () => {
    const storage = new PhoneStorage([['a', '123']]);
    storage.capacityBytes = 5;
    await expect(storage.setMany({ a: '1', b: '12345' })).rejects.toThrow('disk is full');
    expect([...storage.values]).toEqual([['a', '123']]);
    storage.heal();
    await storage.setMany({ b: '12345' });
    expect(storage.writes).toEqual([{ kind: 'set', keys: ['b'], bytes: 5 }]);
  });
});

describe('the test device', () => {
  it('copies a temporary file in, but never over another', async () => {
    const device = createTestDevice();
    const uri = device.temporaryFile('photo');
    await device.documents.copyIn(uri, 'photos/a.jpg');
    await expect(device.documents.readText('photos/a.jpg')).resolves.toBe('photo');
    await expect(device.documents.copyIn(uri, 'photos/a.jpg')).rejects.toThrow('EEXIST');
  });

  it('lists and removes a subfolder without touching its neighbours', async () => {
    const { documents } = createTestDevice();
    await Promise.all(['a/1', 'a/b/2', 'ab/3'].map(path => documents.writeText(path, '')));
    await expect(documents.list('a')).resolves.toEqual(['1']);
    await documents.remove('a');
    expect(documents.paths()).toEqual(['ab/3']);
  });

  it('gives Back to the newest handler first', () => {
    const device = createTestDevice();
    const older = jest.fn(() => true);
    device.backButton.subscribe(older);
    const unsubscribe = device.backButton.subscribe(() => true);
    device.pressBack();
    expect(older).not.toHaveBeenCalled();
    unsubscribe();
    device.pressBack();
    expect(older).toHaveBeenCalledTimes(1);
  });
});
