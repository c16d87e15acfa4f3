import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { test as base } from '.';

const ROOT = path.join(__dirname, '../../..');

interface Fixtures {
  /** Runs `npm run catalog` with these arguments on the backend that the app is using. */
  catalogCommand: (...args: string[]) => Promise<unknown>;
}

/** For a test that publishes: the app gets a backend of its own, so no other test sees the change. */
export const test = base.extend<Fixtures>({
  catalogCommand: async ({ page }, use) => {
    const backend = fork(path.join(__dirname, 'ownBackendProcess.ts'), {
      cwd: ROOT,
      execArgv: ['-r', '@swc-node/register'],
    });
    const exited = once(backend, 'exit');
    const [{ apiUrl, databaseUrl }] = await once(backend, 'message');
    await page.route(
      url => url.pathname.startsWith('/api/'),
      route =>
        route.continue({
          url: route
            .request()
            .url()
            .replace(/^.*?\/api/, apiUrl),
        }),
    );
    const options = { cwd: ROOT, env: { ...process.env, DATABASE_URL: databaseUrl } };
    await use((...args) => promisify(execFile)('npm', ['run', 'catalog', '--', ...args], options));
    backend.disconnect();
    await exited;
  },
});
