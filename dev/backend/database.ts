import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { PROJECT_ROOT } from '../../backend/src/settings/settings';

export interface Database {
  url: string;
  drop(): Promise<void>;
}

export async function query<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export function nameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** How Homebrew, Postgres.app, Docker and Linux packages each let a local user in. */
function candidates(): string[] {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL) {
    return [DATABASE_URL, withName(DATABASE_URL, 'postgres')];
  }
  const hosts = PGHOST ? [PGHOST] : ['127.0.0.1', '/var/run/postgresql'];
  const users = PGUSER ? [PGUSER] : [userInfo().username, 'postgres'];
  return hosts.flatMap(host =>
    users.map(user =>
      host.startsWith('/')
        ? `postgresql://${user}@localhost:${PGPORT}/postgres?host=${host}`
        : `postgresql://${user}@${host}:${PGPORT}/postgres`,
    ),
  );
}

async function findServer(): Promise<string> {
  const failures: string[] = [];
  for (const url of candidates()) {
    try {
      await query(url, 'SELECT 1');
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      failures.push(`  ${Object.assign(new URL(url), { password: '' }).href}: ${message || code}`);
    }
  }
  const advice = 'Start one, or set DATABASE_URL to a role that may create databases.';
  throw new Error(['No PostgreSQL server answered at:', ...failures, advice].join('\n'));
}

/** Creates the database if it is missing, and brings it up to date. A template's copy already is. */
export async function openDatabase(
  name: string,
  { template, afresh }: { template?: string; afresh?: boolean } = {},
): Promise<Database> {
  const server = await findServer();
  const url = withName(server, name);
  const drop = async (): Promise<void> => {
    await query(server, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
  };
  if (afresh) {
    await drop();
  }
  if ((await query(server, 'SELECT FROM pg_database WHERE datname = $1', [name])).length === 0) {
    const source = escapeIdentifier(template ?? 'template0');
    await query(
      server,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${source} ENCODING 'UTF8'`,
    );
  }
  if (!template) {
    await promisify(execFile)('npm', ['run', 'migrate'], {
      cwd: path.join(PROJECT_ROOT, 'backend'),
      env: { ...process.env, DATABASE_URL: url },
    });
  }
  return { url, drop };
}

export function createThrowawayDatabase(template?: string): Promise<Database> {
  return openDatabase(`hanken_test_${randomBytes(6).toString('hex')}`, { template });
}
