import { readdir } from 'node:fs/promises';
import type { Type } from '@nestjs/common';
import { startMailCatcher, type MailCatcher } from '../../../dev/backend/mailCatcher';
import { throwawayStorage } from '../../../dev/backend/storage';
import { PhotosService } from '../../src/photos/photos.service';
import { PrismaService } from '../../src/prisma/prisma.service';
import { PublishingService } from '../../src/publishing/publishing.service';
import { startServer } from '../../src/server';
import { SweepService } from '../../src/sweep/sweep.service';
import { Client } from './client';
import { release } from './fixtures';

/** A database, media folder and mail catcher of a test file's own, and servers that share them. */
export class Stage {
  settings!: Record<string, string>;
  mail!: MailCatcher;
  api!: Awaited<ReturnType<Stage['addServer']>>;
  prisma!: PrismaService;
  readonly closers: (() => unknown)[] = [];

  async open() {
    const storage = await throwawayStorage(process.env.TEMPLATE_DATABASE);
    this.mail = await startMailCatcher();
    this.closers.push(storage.release, this.mail.stop);
    this.settings = {
      ...storage.settings,
      BACKEND_HOST: '127.0.0.1',
      BACKEND_PORT: '0',
      SMTP_URL: this.mail.smtpUrl,
      MAIL_FROM: 'hanken@example.jp',
      CLIENT_LIMIT_SCALE: '1000',
      LOG_LEVEL: 'silent',
    };
    this.api = await this.addServer();
    this.prisma = this.api.app.get(PrismaService);
  }

  async addServer(settings: Record<string, string> = {}, module?: Type) {
    const app = await startServer({ ...this.settings, ...settings }, module);
    this.closers.push(() => app.close());
    return Object.assign(new Client(await app.getUrl(), this.mail.inbox), { app });
  }

  publish(next: Parameters<PublishingService['publish']>[0]) {
    return new PublishingService(this.prisma).publish(next);
  }

  async files() {
    const names = await readdir(this.settings.MEDIA_DIR, { recursive: true });
    return names.filter(name => name.endsWith('.jpg'));
  }

  /** As the sweep would, once the files of unfinished uploads are old enough. */
  async sweepLooseFiles() {
    await this.prisma.looseFile.updateMany({ data: { expiresAt: new Date(0) } });
    await this.api.app.get(SweepService).sweep();
  }

  async clearPhotos() {
    await this.prisma.photo.deleteMany();
    await this.api.app.get(PhotosService).clearDeleted();
  }
}

export function useStage({ published = true } = {}) {
  const stage = new Stage();
  beforeAll(async () => {
    await stage.open();
    if (published) {
      await stage.publish(release(1));
    }
  });
  beforeEach(() => stage.clearPhotos());
  afterAll(async () => {
    for (const close of stage.closers.reverse()) {
      await close();
    }
  });
  return stage;
}
