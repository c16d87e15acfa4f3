import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';

// Both are under the ten seconds that a phone waits, so it hears the 503.
const CONNECT_MS = 5000;
export const LOAN_MS = 8000;

/** A pool that comes through an outage with all its connections usable. */
export function createPool(connectionString: string): Pool {
  const loans = new Map<PoolClient, ReturnType<typeof setTimeout>>();
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    idle_in_transaction_session_timeout: LOAN_MS,
  });

  // A connection that is kept too long is closed. A query timeout would instead leave it open in
  // mid-transaction, where later writes could seem to succeed and never be committed.
  pool.on('acquire', client => {
    loans.set(
      client,
      setTimeout(() => void client.end(), LOAN_MS),
    );
  });
  pool.on('release', (_error, client) => {
    clearTimeout(loans.get(client));
    loans.delete(client);
  });
  pool.on('connect', client => {
    // Between the pool and a borrower no one listens, and an unheard error ends the process.
    client.on('error', noop);
    // Prisma never hands back a connection on which COMMIT or ROLLBACK failed.
    client.once('end', () => setImmediate(() => loans.has(client) && client.release(true)));
  });
  return pool;
}
