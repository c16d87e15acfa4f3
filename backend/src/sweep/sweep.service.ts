import { Injectable, Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { describeFault } from '../common/logging';
import { MINUTE_MS } from '../common/time';
import { MediaService } from '../media/media.service';
import { PrismaService } from '../prisma/prisma.service';

/** Only frees space: nothing expired works while it waits. Any number of instances can sweep at once. */
@Injectable()
export class SweepService {
  private readonly logger = new Logger(SweepService.name);

  constructor(
    private readonly prisma: PrismaService,
    private readonly media: MediaService,
  ) {}

  @Interval(MINUTE_MS)
  async sweep(): Promise<void> {
    const expired = { where: { expiresAt: { lte: new Date() } } };
    try {
      await this.prisma.mailedCode.deleteMany(expired);
      await this.prisma.session.deleteMany(expired);
      await this.prisma.quota.deleteMany(expired);
      await this.media.purge();
    } catch (fault) {
      this.logger.warn({ msg: 'sweep failed', cause: describeFault(fault) });
    }
  }
}
