import { chunk } from 'es-toolkit';
import type { FileRef, Watch } from '../../device/archiver';
import type { Folder } from '../../device/files';
import { FORMAT, MANIFEST_NAME, pageName, type Manifest } from '../../domain/backup/format';
import type { Visit } from '../../domain/visits/visit';
import { eachWatched } from './watch';

export type Heading = Pick<Manifest, 'createdAt' | 'omitted' | 'extras' | 'snapshot'>;

/** Lays a log out as the JSON files of a backup, in a subfolder of the cache, ready to be packed. */
export class LogWriter {
  /** What each page's file holds. A visit is never changed in place, so identity tells. */
  private readonly written = new Map<string, readonly Visit[]>();

  constructor(
    private readonly cache: Folder,
    private readonly subfolder: string,
    private readonly visitsPerPage: number,
  ) {}

  file(name: string): FileRef {
    return { folder: this.cache, path: `${this.subfolder}/${name}` };
  }

  /** `history` is newest first. Pages are oldest first, so that a new visit changes only the last. */
  async write(
    history: readonly Visit[],
    heading: Heading,
    watch: Watch & { onPage?(visits: Visit[]): void } = {},
  ): Promise<FileRef[]> {
    const pages = chunk([...history].reverse(), this.visitsPerPage);
    const present = new Set(await this.cache.list(this.subfolder));
    await eachWatched(pages, watch, async (page, index) => {
      watch.onPage?.(page);
      const name = pageName(index);
      const before = present.has(name) ? this.written.get(name) : undefined;
      if (before?.length !== page.length || page.some((visit, at) => visit !== before[at])) {
        this.written.delete(name);
        await this.cache.writeText(this.file(name).path, JSON.stringify(page));
        this.written.set(name, page);
      }
    });
    const manifest: Manifest = {
      ...FORMAT,
      pages: pages.length,
      visits: history.length,
      ...heading,
    };
    await this.cache.writeText(this.file(MANIFEST_NAME).path, JSON.stringify(manifest));
    return [MANIFEST_NAME, ...pages.map((_, index) => pageName(index))].map(name =>
      this.file(name),
    );
  }
}
