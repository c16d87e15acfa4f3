import type { INestApplication } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';
import { pino, stdTimeFunctions } from 'pino';
import type { Settings } from '../settings/settings';
import type { ApiError } from './api-error';

/** One JSON line a request, from a fixed list of fields, so that nothing a user sent is in it. */
export function installLogging(app: INestApplication, level: Settings['LOG_LEVEL']): void {
  const logger = pino({ level, timestamp: stdTimeFunctions.isoTime });
  app.useLogger({
    // Nest announces each module and route as it starts, in plain strings.
    log: (entry: unknown) => logger[typeof entry === 'string' ? 'debug' : 'info'](entry),
    warn: (entry: unknown) => logger.warn(entry),
    error: (entry: unknown) => logger.error(entry instanceof Error ? describeFault(entry) : entry),
  });

  app.use((request: Request, response: Response, next: NextFunction) => {
    const start = performance.now();
    response.on('close', () => {
      const error = response.locals.error as ApiError | undefined;
      const entry = {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - start),
        error: error?.code,
        cause: error?.cause ? describeFault(error.cause) : undefined,
      };
      const outcome = response.writableFinished ? 'answered' : 'abandoned';
      logger[response.statusCode >= 500 ? 'error' : 'info'](entry, outcome);
    });
    next();
  });
}

/** Leaves the message out: those of mail servers and databases quote addresses and values. */
export function describeFault(fault: unknown): object {
  const { name, message, stack, code, responseCode } = fault as Error & Record<string, unknown>;
  const frames = stack?.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { name, code, responseCode, frames };
}
