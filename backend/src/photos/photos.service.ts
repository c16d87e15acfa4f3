import type { Takedown, Takedowns } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { photoNotFound } from '../common/api-error';
import { MediaService, type Size } from '../media/media.service';
import { PrismaService } from '../prisma/prisma.service';
import { QuotaService } from '../quota/quota.service';
import { DailyService } from './daily.service';
import { shownAt } from './eligibility';
import { keyOf } from './photo-key';

@Injectable()
export class PhotosService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly media: MediaService,
    private readonly quotas: QuotaService,
    private readonly daily: DailyService,
  ) {}

  /** Asks the database each time, so no instance serves a photo once it is withdrawn or hidden. */
  async read(key: string, size: Size): Promise<Buffer> {
    const photo = await this.prisma.photo.findUnique({
      where: { key, ...shownAt(new Date()) },
      select: { file: true },
    });
    if (!photo) {
      throw photoNotFound();
    }
    return this.media.read(photo.file, size);
  }

  async findTakedowns(ids: string[]): Promise<Takedowns> {
    const photos = await this.prisma.photo.findMany({
      where: { key: { in: ids.map(keyOf) } },
      select: { key: true, hidden: true },
    });
    const isHidden = new Map(photos.map(({ key, hidden }) => [key, hidden]));
    return Object.fromEntries(
      ids.flatMap((id): [string, Takedown][] => {
        const hidden = isHidden.get(keyOf(id));
        return hidden === false ? [] : [[id, hidden ? 'hidden' : 'removed']];
      }),
    );
  }

  async withdraw(ids: string[], client: string): Promise<void> {
    // In one order, so that two overlapping lists can't deadlock.
    const keys = ids.map(keyOf).sort();
    await this.prisma.$transaction(async tx => {
      // This waits for an upload in mid-commit, so the deletion below sees it.
      const unseen = await tx.spentKey.createMany({
        data: keys.map(key => ({ key })),
        skipDuplicates: true,
      });
      // Only ids that add a row are counted: taking a real photo down is never refused.
      if (unseen.count > 0) {
        await this.quotas.spend('withdrawalsPerClientPerHour', client, tx, unseen.count);
      }
      await tx.photo.deleteMany({ where: { key: { in: keys } } });
    });
    await this.clearDeleted();
  }

  /** Call after deleting photos' rows, to drop them from memory and the disk. */
  async clearDeleted(): Promise<void> {
    this.daily.answer.forget();
    await this.media.purge();
  }
}
