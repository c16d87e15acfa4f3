import { randomInt } from 'node:crypto';
import { LIMITS, type CodeSent } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiError } from '../common/api-error';
import type { CallerInfo } from '../common/caller.decorator';
import { keyedDigest } from '../common/digest';
import { fromNow, MINUTE_MS } from '../common/time';
import { MailService } from '../mail/mail.service';
import { PrismaService, type Transaction } from '../prisma/prisma.service';
import { QuotaService } from '../quota/quota.service';
import type { Settings } from '../settings/settings';
import { codeLetter, type CodePurpose } from './code-letter';

interface Guess {
  email: string;
  code: string;
  purpose: CodePurpose;
  client: string;
}

/** Proves that someone reads an address. It never looks at accounts, so it can't reveal one. */
@Injectable()
export class CodesService {
  private readonly secret: string;

  constructor(
    private readonly prisma: PrismaService,
    private readonly quotas: QuotaService,
    private readonly mail: MailService,
    config: ConfigService<Settings, true>,
  ) {
    this.secret = config.get('JWT_SECRET', { infer: true });
  }

  /** While mail is down, asking costs none of the limit and leaves the earlier code working. */
  async send(email: string, purpose: CodePurpose, caller: CallerInfo): Promise<CodeSent> {
    const charges = [
      ['codesPerClientPerHour', caller.client],
      ['codesPerAddressPerDay', email],
      ['codesPerAddressPerHour', email],
    ] as const;
    await this.prisma.$transaction(async tx => {
      for (const [name, subject] of charges) {
        await this.quotas.spend(name, subject, tx);
      }
    });

    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    try {
      await this.mail.send(email, codeLetter(code, purpose, caller.language));
    } catch (error) {
      if ((error as ApiError).code === 'mail_unavailable') {
        await Promise.all(charges.map(([name, subject]) => this.quotas.refund(name, subject)));
      }
      throw error;
    }

    const row = {
      emailDigest: keyedDigest(this.secret, email),
      codeDigest: keyedDigest(this.secret, email, purpose, code),
      triesLeft: LIMITS.codeTries,
      expiresAt: fromNow(LIMITS.codeMinutes * MINUTE_MS),
    };
    const where = { emailDigest: row.emailDigest };
    await this.prisma.mailedCode.upsert({ where, create: row, update: row });
    return { expiresInSeconds: LIMITS.codeMinutes * 60 };
  }

  /** Uses the code up and runs `action` in one transaction, so that neither happens alone. */
  async redeem<T>(guess: Guess, action: (tx: Transaction) => Promise<T>): Promise<T> {
    await this.quotas.spend('guessesPerClientPerHour', guess.client);
    const codeDigest = keyedDigest(this.secret, guess.email, guess.purpose, guess.code);

    // A refusal is returned, not thrown, because the spent try has to be committed.
    const outcome = await this.prisma.$transaction(async tx => {
      const [tried] = await tx.$queryRaw<{ matched: boolean; triesLeft: number }[]>`
        UPDATE "MailedCode"
        SET "triesLeft" = CASE WHEN "codeDigest" = ${codeDigest} THEN 0 ELSE "triesLeft" - 1 END
        WHERE "emailDigest" = ${keyedDigest(this.secret, guess.email)}
          AND "triesLeft" > 0 AND "expiresAt" > ${new Date()}
        RETURNING "codeDigest" = ${codeDigest} AS "matched", "triesLeft"`;
      if (!tried) {
        return new ApiError('expired_code', 'The code is no longer valid. Ask for a new one.');
      }
      return tried.matched
        ? { result: await action(tx) }
        : new ApiError('wrong_code', `The code is wrong. Tries left: ${tried.triesLeft}.`);
    });
    if (outcome instanceof ApiError) {
      throw outcome;
    }
    return outcome.result;
  }
}
