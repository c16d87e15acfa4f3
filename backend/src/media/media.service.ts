import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { compact } from 'es-toolkit';
import { photoNotFound, unavailable } from '../common/api-error';
import { describeFault } from '../common/logging';
import { fromNow, HOUR_MS, MINUTE_MS } from '../common/time';
import { PrismaService, type Transaction } from '../prisma/prisma.service';
import type { Settings } from '../settings/settings';

const SIZES = ['image', 'thumbnail'] as const;
export type Size = (typeof SIZES)[number];

const UNCLAIMED_MS = 10 * MINUTE_MS;
const PURGE_BATCH = 200;

/**
 * Keeps files and rows in step across crashes. A file is listed as loose before it is written, and
 * is on the disk before a photo claims it. Whatever stays loose is deleted.
 */
@Injectable()
export class MediaService {
  private readonly logger = new Logger(MediaService.name);
  private readonly root: string;

  constructor(
    private readonly prisma: PrismaService,
    config: ConfigService<Settings, true>,
  ) {
    this.root = config.get('MEDIA_DIR', { infer: true });
  }

  pathOf(file: string, size: Size): string {
    return path.join(this.root, file.slice(0, 2), `${file}.${size}.jpg`);
  }

  /** Each call takes a new name, so racing uploads never touch one another's files. */
  async write(jpegs: Record<Size, Buffer>): Promise<string> {
    const file = randomUUID();
    await this.prisma.looseFile.create({ data: { file, expiresAt: fromNow(UNCLAIMED_MS) } });
    const folder = path.dirname(this.pathOf(file, 'image'));
    try {
      await mkdir(folder, { recursive: true });
      await Promise.all(
        SIZES.map(size => writeFile(this.pathOf(file, size), jpegs[size], { flush: true })),
      );
      await Promise.all([folder, this.root].map(flushFolder));
    } catch (cause) {
      throw unavailable('storage', cause);
    }
    return file;
  }

  async claim(file: string, tx: Transaction): Promise<void> {
    const where = { file, expiresAt: { gt: fromNow(MINUTE_MS) } };
    if ((await tx.looseFile.deleteMany({ where })).count === 0) {
      throw unavailable('storage', new Error('Writing took so long that a purge may have begun.'));
    }
  }

  /** Deletes a file that was written and not claimed, without waiting for the sweep. */
  async discard(file: string): Promise<void> {
    await this.setExpiry(file, new Date(0));
    await this.purge();
  }

  async read(file: string, size: Size): Promise<Buffer> {
    try {
      return await readFile(this.pathOf(file, size));
    } catch (cause) {
      const missing = (cause as NodeJS.ErrnoException).code === 'ENOENT';
      throw missing ? photoNotFound() : unavailable('storage', cause);
    }
  }

  /** Deletes the loose files that are due. It never fails: the next sweep takes what is left. */
  async purge(): Promise<void> {
    try {
      let files: string[];
      do {
        const where = { expiresAt: { lte: new Date() } };
        const due = await this.prisma.looseFile.findMany({ where, take: PURGE_BATCH });
        files = due.map(({ file }) => file);
        const gone = compact(await Promise.all(files.map(file => this.remove(file))));
        await this.prisma.looseFile.deleteMany({ where: { file: { in: gone } } });
      } while (files.length === PURGE_BATCH);
    } catch (fault) {
      this.logger.warn({ msg: 'purge failed', cause: describeFault(fault) });
    }
  }

  async checkWritable(): Promise<void> {
    try {
      await mkdir(this.root, { recursive: true });
      await access(this.root, constants.W_OK);
    } catch (cause) {
      throw unavailable('storage', cause);
    }
  }

  /** Gives the file's name once it is gone. One that won't go is put off, and holds up no other. */
  private async remove(file: string): Promise<string | null> {
    try {
      await Promise.all(SIZES.map(size => rm(this.pathOf(file, size), { force: true })));
      return file;
    } catch (fault) {
      this.logger.warn({ msg: 'file not deleted', file, cause: describeFault(fault) });
      await this.setExpiry(file, fromNow(HOUR_MS));
      return null;
    }
  }

  private async setExpiry(file: string, expiresAt: Date): Promise<void> {
    await this.prisma.looseFile.updateMany({ where: { file }, data: { expiresAt } });
  }
}

/** A new name survives a power cut only once its folder is flushed too. */
async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
