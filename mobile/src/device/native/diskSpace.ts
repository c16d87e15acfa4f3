import * as fs from '@dr.pogodin/react-native-fs';
import { compact, uniq } from 'es-toolkit';
import type { DiskSpace } from '../diskSpace';

export const diskSpace: DiskSpace = {
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,

  async clearTemporaryFiles() {
    const folders = [
      fs.CachesDirectoryPath,
      fs.TemporaryDirectoryPath,
      fs.ExternalCachesDirectoryPath,
    ];
    // The folders themselves stay, and so do the system's own files in them, which it won't give up.
    await Promise.allSettled(
      uniq(compact(folders)).map(async folder =>
        Promise.allSettled((await fs.readDir(folder)).map(({ path }) => fs.unlink(path))),
      ),
    );
  },
};
