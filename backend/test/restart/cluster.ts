import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const NOBODY = { uid: 65534, gid: 65534 };

/** A PostgreSQL of the test's own, in a temporary folder, which it is free to stop. */
export async function createCluster(port: number) {
  const folder = path.join(tmpdir(), `hanken-cluster-${randomUUID()}`);
  const logFile = path.join(folder, 'server.log');
  const programs = (await promisify(execFile)('pg_config', ['--bindir'])).stdout.trim();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(programs, program), ['--pgdata', folder, ...args], {
      cwd: tmpdir(),
      // PostgreSQL doesn't run as root.
      ...(userInfo().uid === 0 && NOBODY),
    });
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '--mode', mode);

  await run('initdb', '--username=postgres', '--auth=trust', '--no-locale');
  return {
    url: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '--log', logFile, '-o', `-h 127.0.0.1 -p ${port} -k ''`),
    stop,
    log: () => readFile(logFile, 'utf8'),
    remove: () => stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
}
