import { startDevBackend } from '../../../dev/backend';
import { startBuiltPreview } from '../../../dev/browser/server';

/** Sends the preview's address to the parent process, and serves until that one lets go. */
async function serve(): Promise<void> {
  const released = new Promise(resolve => process.on('disconnect', resolve).on('SIGINT', resolve));
  const backend = await startDevBackend({ throwaway: true });
  try {
    const preview = await startBuiltPreview({ ...backend, port: 0 });
    process.send?.(preview.url);
    await released;
    await preview.stop();
  } finally {
    await backend.stop();
  }
}

void serve().then(() => process.exit());
