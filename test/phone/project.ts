import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { once } from 'es-toolkit';

export const ROOT = path.resolve(__dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');
/** Metro with a cold cache, on a busy machine. */
export const SLOW_MS = 15 * 60_000;

export const run = promisify(execFile);
export const read = (...parts: string[]) => readFileSync(path.resolve(MOBILE, ...parts), 'utf8');

export function reactNative(args: string[], env: Record<string, string> = {}) {
  return run(process.execPath, [path.join(ROOT, 'node_modules/react-native/cli.js'), ...args], {
    cwd: MOBILE,
    env: { ...process.env, NODE_ENV: undefined, ...env },
    maxBuffer: Infinity,
  });
}

interface Library {
  root: string;
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

export const autolink = once(
  async (): Promise<Record<string, Library>> =>
    JSON.parse((await reactNative(['config'])).stdout).dependencies,
);

/** A folder that lasts as long as the test file that asks for it. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'hanken-phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
