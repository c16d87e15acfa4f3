import { LIMITS, type Session } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { unauthorized } from '../common/api-error';
import { DAY_MS, fromNow } from '../common/time';
import { PrismaService, type Account } from '../prisma/prisma.service';
import { CodesService } from './codes.service';

const claimsSchema = z.object({ sid: z.uuid() });

export interface Bearer {
  sessionId: string;
  account: Account;
}

@Injectable()
export class AuthService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly codes: CodesService,
    private readonly jwt: JwtService,
  ) {}

  signIn(email: string, code: string, client: string): Promise<Session> {
    return this.codes.redeem({ email, code, purpose: 'signIn', client }, async tx => {
      const account = await tx.account.upsert({
        where: { email },
        create: { email },
        update: { email },
      });
      const { id } = await tx.session.create({
        data: { accountId: account.id, expiresAt: fromNow(LIMITS.tokenDays * DAY_MS) },
      });
      return { accessToken: this.jwt.sign({ sid: id }), tag: account.tag };
    });
  }

  async identify(token: string): Promise<Bearer> {
    const claims = await this.jwt.verifyAsync<{ sid?: string }>(token).catch(() => undefined);
    const session = claims?.sid
      ? await this.prisma.session.findUnique({
          where: { id: claims.sid, expiresAt: { gt: new Date() } },
          include: { account: true },
        })
      : null;
    // Prisma reads the two rows in turn, so the account can be deleted in between.
    if (!session?.account) {
      throw unauthorized();
    }
    return { sessionId: session.id, account: session.account };
  }

  /** Checks no signature. A session's id is random, so only someone who had its token knows it. */
  sessionIdIn(unsignedToken = ''): string {
    const [, claims] = attempt(() => claimsSchema.parse(this.jwt.decode(unsignedToken)));
    if (!claims) {
      throw unauthorized();
    }
    return claims.sid;
  }

  async signOut(sessionId: string): Promise<void> {
    await this.prisma.session.deleteMany({ where: { id: sessionId } });
  }
}
