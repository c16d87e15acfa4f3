// react-native-zip-archive, with the ways in which its two platforms differ.
import { posix } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { Platform } from 'react-native';
import { mkdir, readFile, writeFile } from './fileSystem';

export const DEFAULT_COMPRESSION = -1;
export const NO_COMPRESSION = 0;

const listeners = new Set<(event: { progress: number }) => void>();
let isCancelled = false;

const report = (progress: number) => listeners.forEach(listener => listener({ progress }));
const load = async (path: string) => Buffer.from(await readFile(path, 'base64'), 'base64');
const bare = (address: string) => address.replace(/^file:\/\//, '');
const save = (address: string, bytes: Uint8Array) =>
  writeFile(bare(address), Buffer.from(bytes).toString('base64'), 'base64');

function stopIfCancelled() {
  if (isCancelled) {
    throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
  }
}

export function subscribe(listener: (event: { progress: number }) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function cancel() {
  isCancelled = true;
}

export async function zip(sources: string[], target: string, level: number) {
  isCancelled = false;
  const files: Record<string, Uint8Array> = {};
  report(0);
  for (const [index, source] of sources.entries()) {
    stopIfCancelled();
    files[posix.basename(source)] = new Uint8Array(await load(source));
    report(Platform.OS === 'ios' ? (index + 1) / sources.length : 1);
  }
  await save(target, zipSync(files, { level: level === NO_COMPRESSION ? 0 : 6 }));
  report(1);
}

export async function listContents(source: string) {
  isCancelled = false;
  const files = Object.entries(unzipSync(await load(source)));
  return files.map(([path, bytes]) => ({ path, size: bytes.length, isEncrypted: false }));
}

export async function unzip(source: string, target: string, { entries }: { entries?: string[] }) {
  isCancelled = false;
  if (entries?.length === 0) {
    throw new Error('unzip: entries must be a non-empty array when provided');
  }
  const filter = ({ name }: { name: string }) => entries?.includes(name) ?? true;
  for (const [name, bytes] of Object.entries(unzipSync(await load(source), { filter }))) {
    stopIfCancelled();
    await mkdir(posix.dirname(bare(`${target}/${name}`)));
    await save(`${target}/${name}`, bytes);
  }
}
