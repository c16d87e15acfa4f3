import { PrismaClient, type Prisma } from '@hanken/.prisma';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PrismaPg } from '@prisma/adapter-pg';
import type { Settings } from '../settings/settings';
import { createPool, LOAN_MS } from './pool';

export type { Account, Prisma } from '@hanken/.prisma';
export type Transaction = Prisma.TransactionClient;

/** Connects on first use, so the server starts while PostgreSQL is down. */
@Injectable()
export class PrismaService extends PrismaClient implements OnApplicationShutdown {
  constructor(config: ConfigService<Settings, true>) {
    const pool = createPool(config.get('DATABASE_URL', { infer: true }));
    super({
      adapter: new PrismaPg(pool, { disposeExternalPool: true }),
      errorFormat: 'minimal',
      // The pool's limits come first: it alone can drop a connection that has gone quiet.
      transactionOptions: { maxWait: 2 * LOAN_MS, timeout: 2 * LOAN_MS },
    });
  }

  /** This hook runs after the last request has been answered. */
  onApplicationShutdown(): Promise<void> {
    return this.$disconnect();
  }
}
