import { mkdir, unlink, writeFile } from '../../../../test/doubles/native/fileSystem';
import { phone } from '../../../../test/doubles/native/phone';
import { diskSpace } from './diskSpace';

test('clearing takes every temporary file that the system lets go of, and no other', async () => {
  await Promise.all(['/app/tmp', '/app/Caches/cards'].map(mkdir));
  const files = ['Caches/system', 'Caches/cards/a.png', 'tmp/picked.jpg', 'Documents/kept.jpg'];
  for (const file of files) {
    await writeFile(`/app/${file}`, '', 'utf8');
  }
  unlink.mockRejectedValueOnce(new Error('EPERM'));
  await diskSpace.clearTemporaryFiles();

  expect([...phone.files.keys()]).toEqual(['/app/Caches/system', '/app/Documents/kept.jpg']);
  expect(phone.folders).toContain('/app/Caches');
});
