import type { ErrorCode } from '@hanken/contract';

/** A failure that the caller is told about. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function unavailable(service: 'database' | 'mail' | 'storage', cause: unknown): ApiError {
  const message = `The server's ${service} is unavailable. Try again shortly.`;
  return new ApiError(`${service}_unavailable`, message, { retryAfterSeconds: 5, cause });
}

export function unauthorized(): ApiError {
  return new ApiError('unauthorized', 'The token is missing, expired or revoked.');
}

export function photoNotFound(): ApiError {
  return new ApiError('not_found', 'No photo has this key.');
}
