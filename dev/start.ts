import { existsSync } from 'node:fs';
import path from 'node:path';
import { startDevBackend, type CaughtMail, type DevBackend } from './backend';
import { startPreview } from './browser/server';

const ENV_FILE = path.join(__dirname, '../.env');

function announce({ to, text }: CaughtMail): void {
  console.log(`Code for ${to}: ${/^\d+$/m.exec(text)?.[0]}`);
}

async function tryBackend(port: number): Promise<DevBackend | undefined> {
  try {
    return await startDevBackend({ port, onMail: announce });
  } catch (error) {
    console.warn(`The backend did not start. ${(error as Error).message}`);
    console.warn('The app opens without it: all but sign-in and community photos will work.');
    return undefined;
  }
}

async function main(): Promise<void> {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const backendPort = Number(process.env.BACKEND_PORT || 3001);
  const backend = await tryBackend(backendPort);
  const apiUrl = backend?.apiUrl ?? `http://127.0.0.1:${backendPort}`;
  const preview = await startPreview({
    port: Number(process.env.PREVIEW_PORT || 5173),
    apiUrl,
    inboxUrl: backend?.inboxUrl,
  });

  console.log(`\n  App       ${preview.url}`);
  if (backend) {
    console.log(`  API       ${apiUrl}`);
    console.log(`  Mail      ${backend.inboxUrl}`);
    console.log(`  Database  ${Object.assign(new URL(backend.databaseUrl), { password: '' })}\n`);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      void Promise.all([preview.stop(), backend?.stop()]).finally(() => process.exit());
    });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
