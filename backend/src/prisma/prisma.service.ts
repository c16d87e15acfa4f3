import { PrismaClient, type Prisma } from '@hanken/.prisma';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PrismaPg } from '@prisma/adapter-pg';
import { Pool, type PoolClient } from 'pg';
import type { Settings } from '../settings/settings';

export type { Account, Prisma } from '@hanken/.prisma';
export type Transaction = Prisma.TransactionClient;

// Both are under the ten seconds that a phone waits, so it hears the 503.
const CONNECT_MS = 5000;
const LOAN_MS = 8000;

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

/**
 * Closes a connection that is kept too long. A query timeout would instead return it to the pool
 * in mid-transaction, where later writes would seem to succeed and never be committed.
 */
function createPool(connectionString: string): Pool {
  const loans = new WeakMap<PoolClient, NodeJS.Timeout>();
  return new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    idle_in_transaction_session_timeout: LOAN_MS,
  })
    .on('acquire', client =>
      loans.set(client, setTimeout(() => void client.end(), LOAN_MS).unref()),
    )
    .on('release', (_error, client) => clearTimeout(loans.get(client)));
}
