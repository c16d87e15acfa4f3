// @dr.pogodin/react-native-fs, with the ways in which its two platforms differ.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { phone } from './phone';

type Encoding = 'utf8' | 'base64';

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const TemporaryDirectoryPath = '/app/tmp';

export const getFSInfo = async () => ({ freeSpace: 64e9 });

/** The scheme is dropped, and the rest is not decoded. */
function load(path: string) {
  const file = phone.files.get(path.replace(/^file:\/\//, ''));
  if (!file) {
    throw new Error(`ENOENT: ${path}`);
  }
  return file;
}

function requireFolder(path: string) {
  if (!phone.folders.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function store(path: string, bytes: Buffer) {
  requireFolder(posix.dirname(path));
  phone.files.set(path, bytes);
}

const everyPath = () => [...phone.files.keys(), ...phone.folders];

export const exists = async (path: string) => everyPath().includes(path);
export const stat = async (path: string) => ({ size: load(path).length });
export const readFile = async (path: string, encoding: Encoding) => load(path).toString(encoding);

export async function mkdir(path: string) {
  for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
    phone.folders.add(folder);
  }
}

export async function readDir(folder: string) {
  requireFolder(folder);
  return everyPath()
    .filter(path => posix.dirname(path) === folder)
    .map(path => ({ path, name: posix.basename(path), isFile: () => phone.files.has(path) }));
}

export async function read(path: string, length: number, position: number, encoding: Encoding) {
  const file = load(path);
  if (Platform.OS === 'android' && length > 0 && position >= file.length) {
    throw new Error('Base64 cannot encode -1 bytes');
  }
  const end = Platform.OS === 'ios' && length === 0 ? file.length : position + length;
  return file.subarray(position, end).toString(encoding);
}

export async function writeFile(path: string, content: string, encoding: Encoding) {
  store(path, Buffer.from(content, encoding));
}

export async function appendFile(path: string, content: string, encoding: Encoding) {
  const before = phone.files.get(path) ?? Buffer.alloc(0);
  store(path, Buffer.concat([before, Buffer.from(content, encoding)]));
}

export async function copyFile(from: string, to: string) {
  if (Platform.OS === 'ios' && phone.files.has(to)) {
    throw new Error(`EEXIST: ${to}`);
  }
  store(to, load(from));
}

export const unlink = jest.fn(async (target: string) => {
  if (!(await exists(target))) {
    throw new Error(`ENOENT: ${target}`);
  }
  for (const path of everyPath().filter(other => `${other}/`.startsWith(`${target}/`))) {
    phone.files.delete(path);
    phone.folders.delete(path);
  }
});
