import type { IncomingMessage, ServerResponse } from 'node:http';
import type { DynamicModule } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { LoggerModule } from 'nestjs-pino';
import { stdTimeFunctions } from 'pino';
import type { Settings } from '../settings/settings';
import type { ApiError } from './api-error';

/** One JSON line a request. It is built from a fixed list of fields, so nothing a user sent is in it. */
export function loggingModule(): DynamicModule {
  return LoggerModule.forRootAsync({
    inject: [ConfigService],
    useFactory: (config: ConfigService<Settings, true>) => ({
      pinoHttp: {
        level: config.get('LOG_LEVEL', { infer: true }),
        timestamp: stdTimeFunctions.isoTime,
        quietReqLogger: true,
        quietResLogger: true,
        customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
        customSuccessObject: describeRequest,
        customErrorObject: (request, response, _error, timing: Timing) =>
          describeRequest(request, response, timing),
      },
    }),
  });
}

interface Timing {
  responseTime: number;
}

function describeRequest(
  request: IncomingMessage & { route?: { path: string } },
  response: ServerResponse,
  { responseTime }: Timing,
): object {
  const error = response.err as ApiError | undefined;
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    ms: responseTime,
    error: error?.code,
    cause: error?.cause ? describeFault(error.cause) : undefined,
  };
}

/** Leaves the message out: those of mail servers and databases quote addresses and values. */
export function describeFault(fault: unknown): object {
  const { name, message, stack, code, responseCode } = fault as Error & Record<string, unknown>;
  const frames = stack?.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { name, code, responseCode, frames };
}
