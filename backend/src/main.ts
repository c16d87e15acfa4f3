import { Logger } from '@nestjs/common';
import { disableOtherDecoders } from './photos/re-encode';
import { startServer } from './server';

async function main(): Promise<void> {
  disableOtherDecoders();
  const app = await startServer();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  Logger.log({ msg: 'listening', port: Number(new URL(await app.getUrl()).port) });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
