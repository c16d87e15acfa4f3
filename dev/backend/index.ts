import { startServer } from '../../backend/src/server';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { seed } from './seed';
import { keptStorage, throwawayStorage } from './storage';

export type { CaughtMail };

interface DevBackendOptions {
  /** A free one if left out. */
  port?: number;
  /** Starts empty, lets one client sign in any number of users, and leaves nothing behind. */
  throwaway?: boolean;
  onMail?: (mail: CaughtMail) => void;
}

export interface DevBackend {
  apiUrl: string;
  /** Answers with `CaughtMail[]`, newest first. */
  inboxUrl: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

/** The real backend on a local PostgreSQL, with a mail catcher, the catalog and some pictures. */
export async function startDevBackend({
  port = 0,
  throwaway = false,
  onMail,
}: DevBackendOptions = {}): Promise<DevBackend> {
  const storage = await (throwaway ? throwawayStorage() : keptStorage());
  const mail = await startMailCatcher(onMail);
  const closers = [mail.stop, storage.release];
  async function stop(): Promise<void> {
    for (const close of closers.splice(0)) {
      await close();
    }
  }

  try {
    const app = await startServer({
      ...storage.settings,
      BACKEND_HOST: (!throwaway && process.env.BACKEND_HOST) || '127.0.0.1',
      BACKEND_PORT: String(port),
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Hanken <hanken@localhost>',
      CLIENT_LIMIT_SCALE: throwaway ? '1000' : process.env.CLIENT_LIMIT_SCALE,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    });
    closers.unshift(() => app.close());
    await seed(app);
    const databaseUrl = storage.settings.DATABASE_URL;
    return { apiUrl: await app.getUrl(), inboxUrl: mail.inboxUrl, databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
