import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PROJECT_ROOT } from '../../src/settings/settings';
import { Client } from './client';
import { eventually } from './eventually';
import type { Stage } from './stage';

export const FROM_SOURCE = ['-r', '@swc-node/register', 'backend/src/main.ts'];

/** A server in a process of its own, which Node starts with these arguments. */
export async function serve(stage: Stage, args: string[], settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...stage.settings, LOG_LEVEL: 'debug', ...settings },
  });
  const closed = once(child, 'close');
  stage.closers.push(() => child.kill('SIGKILL'));
  const lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => lines.push(line));
  }
  const { port } = await eventually(() =>
    JSON.parse(lines.find(line => line.includes('listening'))!),
  );
  return { api: new Client(`http://127.0.0.1:${port}`, stage.mail.inbox), child, closed, lines };
}
