import { once } from 'node:events';
import { startDevBackend } from '../../../dev/backend';

const released = once(process, 'disconnect');

void startDevBackend({ throwaway: true }).then(async ({ stop, ...addresses }) => {
  process.send?.(addresses);
  await released;
  await stop();
});
