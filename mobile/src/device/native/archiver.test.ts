import { range } from 'es-toolkit';
import { PLATFORMS, resetPhone } from '../../../../test/doubles/native/phone';
import { createArchiver } from './archiver';
import { createFolder } from './folder';

const folder = createFolder('/app/My Caches');
const at = path => ({ folder, path });

async function someFiles(count) {
  const files = range(count).map(index => at(`in/${index}.txt`));
  await Promise.all(files.map(({ path }) => folder.writeText(path, `半券 ${path}`)));
  return files;
}

test.each(PLATFORMS)('%s packs files under their names, with even progress', async os => {
  resetPhone(os);
  const archiver = createArchiver();
  const onProgress = jest.fn();
  await archiver.pack(await someFiles(4), at('in/a.zip'), { compress: true, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1, 1]);
  expect(await archiver.list(at('in/a.zip'))).toContainEqual({ path: '2.txt', size: 15 });
});

test.each([0, 1, 70])('unpacks %i entries', async count => {
  const archiver = createArchiver();
  await archiver.pack(await someFiles(70), at('in/a.zip'), { compress: false });
  const names = range(count).map(index => `${index}.txt`);
  await archiver.unpack(at('in/a.zip'), names, at('out'));

  expect(await folder.list('out')).toEqual(names);
});

test('stopping one piece of work leaves the next alone', async () => {
  const archiver = createArchiver();
  const files = await someFiles(4);
  const controller = new AbortController();
  const { signal } = controller;
  const outcomes = await Promise.allSettled([
    archiver.pack(files, at('in/a.zip'), {
      compress: true,
      signal,
      onProgress: () => controller.abort(),
    }),
    archiver.pack(files, at('in/b.zip'), { compress: true, signal }),
    archiver.pack(files, at('in/c.zip'), { compress: true }),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
