import type { ReportReason } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { holdGoodStanding } from '../auth/standing';
import { photoNotFound } from '../common/api-error';
import { DailyService } from '../photos/daily.service';
import { PrismaService, type Account } from '../prisma/prisma.service';
import { QuotaService } from '../quota/quota.service';

const ACCOUNTS_TO_HIDE = 3;

@Injectable()
export class ReportsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly quotas: QuotaService,
    private readonly daily: DailyService,
  ) {}

  /** An account counts once for each photo, so the same people can't hide it again after review. */
  async file(key: string, reason: ReportReason, client: string, account?: Account): Promise<void> {
    await this.prisma.$transaction(async tx => {
      if (account) {
        await holdGoodStanding(account, tx);
        await this.quotas.spend('reportsPerAccountPerDay', account.email, tx);
      } else {
        await this.quotas.spend('reportsPerClientPerHour', client, tx);
      }
      // Racing reports take turns, so that the last of them counts the others.
      if (!(await tx.$executeRaw`SELECT FROM "Photo" WHERE "key" = ${key} FOR UPDATE`)) {
        throw photoNotFound();
      }
      await tx.report.createMany({
        data: { photoKey: key, accountId: account?.id, reason },
        skipDuplicates: true,
      });
      const accounts = await tx.report.count({
        where: { photoKey: key, reviewed: false, accountId: { not: null } },
      });
      if (accounts >= ACCOUNTS_TO_HIDE) {
        await tx.photo.update({ where: { key }, data: { hidden: true } });
      }
    });
    this.daily.answer.forget();
  }
}
