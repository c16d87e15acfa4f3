import { Logger } from '@nestjs/common';
import { disableOtherDecoders } from './photos/re-encode';
import { startServer } from './server';

async function main(): Promise<void> {
  disableOtherDecoders();
  const app = await startServer();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  new Logger('Server').log({ port: Number(new URL(await app.getUrl()).port) }, 'listening');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
