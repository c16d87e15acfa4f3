import type { Folder } from '../../mobile/src/device/files';

/** A phone's files, by their addresses. Folders that share one can copy from each other. */
export type Disk = Map<string, Uint8Array>;

export function readFile(disk: Disk, uri: string): Uint8Array {
  const bytes = disk.get(uri);
  if (!bytes) {
    throw new Error(`ENOENT: no such file or directory, ${uri}`);
  }
  return bytes;
}

/** A folder as strict as the stricter of the two platforms. */
export class MemoryFolder implements Folder {
  /** While true, every write fails as it does on a full phone. */
  full = false;

  constructor(
    private readonly name = 'documents',
    readonly disk: Disk = new Map(),
  ) {}

  /** Every file of this folder and its subfolders, in order. */
  paths(): string[] {
    return this.below('').sort();
  }

  uriOf(path: string): string {
    return `file:///${this.name}/${path}`;
  }

  async copyIn(uri: string, path: string): Promise<void> {
    if (this.disk.has(this.uriOf(path))) {
      throw new Error(`EEXIST: file already exists, ${path}`);
    }
    this.write(path, readFile(this.disk, uri));
  }

  async sizeOf(path: string): Promise<number | null> {
    return this.disk.get(this.uriOf(path))?.length ?? null;
  }

  async list(path: string): Promise<string[]> {
    return this.below(path).filter(name => !name.includes('/'));
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(readFile(this.disk, this.uriOf(path))).toString();
  }

  async writeText(path: string, text: string): Promise<void> {
    this.write(path, Buffer.from(text));
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    return readFile(this.disk, this.uriOf(path)).slice(offset, offset + length);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.write(path, Buffer.concat([this.disk.get(this.uriOf(path)) ?? new Uint8Array(), bytes]));
  }

  async remove(path: string): Promise<void> {
    if (!this.disk.delete(this.uriOf(path))) {
      this.below(path).forEach(name => this.disk.delete(this.folderUri(path) + name));
    }
  }

  private folderUri(path: string): string {
    return this.uriOf(path).replace(/\/?$/, '/');
  }

  private below(path: string): string[] {
    const folder = this.folderUri(path);
    return [...this.disk.keys()]
      .filter(uri => uri.startsWith(folder))
      .map(uri => uri.slice(folder.length));
  }

  private write(path: string, bytes: Uint8Array): void {
    if (this.full) {
      throw new Error('ENOSPC: no space left on device');
    }
    this.disk.set(this.uriOf(path), new Uint8Array(bytes));
  }
}
