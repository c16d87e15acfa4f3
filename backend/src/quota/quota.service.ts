import { LIMITS } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiError } from '../common/api-error';
import { keyedDigest } from '../common/digest';
import { DAY_MS, fromNow, HOUR_MS } from '../common/time';
import { PrismaService, type Transaction } from '../prisma/prisma.service';
import type { Settings } from '../settings/settings';
import { QUOTAS, type QuotaName } from './quotas';

/** Counts in PostgreSQL, so that a limit holds across instances. A window opens at its first use. */
@Injectable()
export class QuotaService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly config: ConfigService<Settings, true>,
  ) {}

  /** Throws a 429 past the limit. In a transaction, only what is committed counts. */
  async spend(
    name: QuotaName,
    subject: string,
    tx: Transaction = this.prisma,
    amount = 1,
  ): Promise<void> {
    const { of, per, window, code } = QUOTAS[name];
    const now = new Date();
    const end = fromNow(window === 'a day' ? DAY_MS : HOUR_MS);
    const [{ used, expiresAt }] = await tx.$queryRaw<{ used: number; expiresAt: Date }[]>`
      INSERT INTO "Quota" AS q ("key", "used", "expiresAt")
      VALUES (${this.keyOf(name, subject)}, ${amount}, ${end})
      ON CONFLICT ("key") DO UPDATE SET
        "used" = EXCLUDED."used" + CASE WHEN q."expiresAt" > ${now} THEN q."used" ELSE 0 END,
        "expiresAt" = CASE WHEN q."expiresAt" > ${now} THEN q."expiresAt" ELSE EXCLUDED."expiresAt" END
      RETURNING "used", "expiresAt"`;

    const scale = per === 'client' ? this.config.get('CLIENT_LIMIT_SCALE', { infer: true }) : 1;
    const limit = Math.ceil(LIMITS[name] * scale);
    if (used > limit) {
      throw new ApiError(code, `The limit is ${limit} ${of} ${window} for each ${per}.`, {
        retryAfterSeconds: Math.ceil((expiresAt.getTime() - now.getTime()) / 1000),
      });
    }
  }

  async refund(name: QuotaName, subject: string): Promise<void> {
    await this.prisma.quota.updateMany({
      where: { key: this.keyOf(name, subject), used: { gt: 0 } },
      data: { used: { decrement: 1 } },
    });
  }

  private keyOf(name: QuotaName, subject: string): string {
    return keyedDigest(this.config.get('JWT_SECRET', { infer: true }), name, subject);
  }
}
