import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * Serves a production build with a backend of its own, unless `PREVIEW_URL` names a running
 * preview. They get their own process because Playwright's compiler lacks Nest's decorators.
 */
export default async function globalSetup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const servers = fork(path.join(__dirname, 'servers.ts'), {
    cwd: path.join(__dirname, '../../..'),
    execArgv: ['-r', '@swc-node/register'],
  });
  const exited = once(servers, 'exit');
  const [url] = await Promise.race([once(servers, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error('The preview or its backend did not start: the reason is above.');
  }
  process.env.PREVIEW_URL = url;

  return async () => {
    if (servers.connected) {
      servers.disconnect();
    }
    await exited;
  };
}
