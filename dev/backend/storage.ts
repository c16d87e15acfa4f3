import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from '../../backend/src/settings/settings';
import { createThrowawayDatabase, nameOf, openDatabase } from './database';

/** Where a backend keeps things, as its settings. */
interface Storage {
  settings: { DATABASE_URL: string; MEDIA_DIR: string; JWT_SECRET: string };
  release(): Promise<void>;
}

const newSecret = (): string => randomBytes(32).toString('hex');

export async function throwawayStorage(template?: string): Promise<Storage> {
  const database = await createThrowawayDatabase(template);
  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'hanken-media-'));
  return {
    settings: { DATABASE_URL: database.url, MEDIA_DIR, JWT_SECRET: newSecret() },
    async release() {
      await Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true, force: true })]);
    },
  };
}

/**
 * Each checkout has a database of its own to go with its `.data/`, and deleting that folder resets
 * both. A database named in DATABASE_URL is never reset.
 */
export async function keptStorage(): Promise<Storage> {
  const folder = path.join(PROJECT_ROOT, '.data');
  const secretFile = path.join(folder, 'jwt-secret');
  const afresh = !existsSync(secretFile);
  const { DATABASE_URL, MEDIA_DIR } = process.env;
  const database = await (DATABASE_URL
    ? openDatabase(nameOf(DATABASE_URL))
    : openDatabase(`hanken_dev_${hash('sha256', PROJECT_ROOT).slice(0, 8)}`, { afresh }));
  if (afresh) {
    await mkdir(folder, { recursive: true });
    await writeFile(secretFile, newSecret(), { mode: 0o600 });
  }
  return {
    settings: {
      DATABASE_URL: database.url,
      MEDIA_DIR: MEDIA_DIR || path.join(folder, 'media'),
      JWT_SECRET: await readFile(secretFile, 'utf8'),
    },
    async release() {},
  };
}
