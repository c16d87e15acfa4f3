import { Client } from 'pg';
import { eventually } from './eventually';

const WAITING = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Stops writers at a table, so that a test can act at an exact point in their transaction. */
export async function holdWrites(databaseUrl: string, table: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE "${table}" IN SHARE MODE`);
  return {
    waiting: (count = 1) =>
      eventually(async () => {
        await client.query('SELECT pg_stat_clear_snapshot()');
        const blocked = await client.query(`SELECT ${WAITING}`);
        expect(blocked.rowCount).toBe(count);
      }),
    /** Ends their sessions as a PostgreSQL that is shutting down would. */
    terminateWaiting: () => client.query(`SELECT pg_terminate_backend(pid) ${WAITING}`),
    release: () => client.end(),
  };
}
