import { createMemoryBackend } from '../doubles/memoryBackend';
import { keepsTheContract } from './backendContract';

// The real server meets the same suite in backend/test/app-client.e2e-spec.ts.
keepsTheContract(() => {
  const disk = new Map();
  const backend = createMemoryBackend(disk);
  const mailTo = address => backend.inbox.find(({ to }) => to === address);
  return { backend, disk, mailTo, publish: backend.publish };
});
