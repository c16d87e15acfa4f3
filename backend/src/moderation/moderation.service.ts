import { emailSchema } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { photoNotFound } from '../common/api-error';
import { digest } from '../common/digest';
import { MediaService } from '../media/media.service';
import { PrismaService, type Transaction } from '../prisma/prisma.service';

export interface ReportedPhoto {
  key: string;
  parkId: string;
  takenOn: string;
  hidden: boolean;
  accountId: string;
  reports: number;
  /** How many of the reports came from accounts. */
  accounts: number;
  reasons: string[];
  /** The image's file, since the API serves no hidden photo. */
  path: string;
}

/** Changes rows only. A running server's sweep deletes the files of what is removed here. */
@Injectable()
export class ModerationService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly media: MediaService,
  ) {}

  /** Hidden photos come first, then the most reported. */
  async listReported(): Promise<ReportedPhoto[]> {
    const rows = await this.prisma.$queryRaw<(Omit<ReportedPhoto, 'path'> & { file: string })[]>`
      SELECT p."key", p."parkId", p."takenOn", p."hidden", p."accountId", p."file",
        count(*)::int AS "reports", count(r."accountId")::int AS "accounts",
        array_agg(DISTINCT r."reason") AS "reasons"
      FROM "Report" r JOIN "Photo" p ON p."key" = r."photoKey"
      WHERE NOT r."reviewed"
      GROUP BY p."key"
      ORDER BY p."hidden" DESC, "reports" DESC, min(r."id")`;
    return rows.map(({ file, ...photo }) => ({ ...photo, path: this.media.pathOf(file, 'image') }));
  }

  restore(key: string): Promise<void> {
    return this.prisma.$transaction(async tx => {
      requireOne(await tx.photo.updateMany({ where: { key }, data: { hidden: false } }));
      await tx.report.updateMany({ where: { photoKey: key }, data: { reviewed: true } });
    });
  }

  async remove(key: string): Promise<void> {
    requireOne(await this.prisma.photo.deleteMany({ where: { key } }));
  }

  /** Removes the account's photos and says how many. It can still sign in, to delete itself. */
  ban(who: string): Promise<number> {
    return this.prisma.$transaction(async tx => {
      const email = await findEmail(who, tx);
      // This waits for an upload in mid-commit, so the deletion below sees it.
      if (!(await tx.$executeRaw`SELECT FROM "Account" WHERE "email" = ${email} FOR UPDATE`)) {
        throw new Error(NO_ACCOUNT);
      }
      await tx.ban.createMany({ data: { emailDigest: digest(email) }, skipDuplicates: true });
      return (await tx.photo.deleteMany({ where: { account: { email } } })).count;
    });
  }

  async unban(who: string): Promise<void> {
    const emailDigest = digest(await findEmail(who, this.prisma));
    if ((await this.prisma.ban.deleteMany({ where: { emailDigest } })).count === 0) {
      throw new Error('This account is not banned.');
    }
  }
}

const NO_ACCOUNT = 'No account has this address, id or photo key.';

async function findEmail(who: string, tx: Transaction): Promise<string> {
  const typed = emailSchema.safeParse(who);
  if (typed.success) {
    return typed.data;
  }
  const account = await tx.account.findFirst({
    where: z.uuid().safeParse(who).success ? { id: who } : { photos: { some: { key: who } } },
  });
  if (!account) {
    throw new Error(NO_ACCOUNT);
  }
  return account.email;
}

function requireOne({ count }: { count: number }): void {
  if (count === 0) {
    throw photoNotFound();
  }
}
