import type { ErrorCode } from '@hanken/contract';
import { Refusal } from '../domain/refusal';
import { MINUTE, SECOND } from '../domain/time';

/** The answers that a user can act on. Any other asks them to try again. */
const EXPLAINED: readonly (ErrorCode | undefined)[] = [
  'invalid_email',
  'wrong_code',
  'expired_code',
  'too_many_codes',
  'too_many_requests',
  'unauthorized',
];

interface Answer {
  status?: number;
  /** Missing when something other than the backend answered, such as a proxy. */
  code?: ErrorCode;
  retryAfterSeconds?: number;
}

/** With no status, nothing usable came back: a timeout, no route, or a Wi-Fi login page. */
export class BackendError extends Refusal {
  readonly status: number;
  readonly code?: ErrorCode;
  readonly retryAfterMs: number;

  constructor({ status = 0, code, retryAfterSeconds = status === 429 ? 60 : 0 }: Answer = {}) {
    const retryAfterMs = retryAfterSeconds * SECOND;
    const general = status === 0 ? 'unreachable' : 'failed';
    super(`backend.${EXPLAINED.includes(code) ? code : general}`, {
      minutes: Math.ceil(retryAfterMs / MINUTE),
    });
    this.name = 'BackendError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** A 4xx, as opposed to a failure that may pass by itself. A 408 is the far end's timeout. */
export function isRefusal(error: unknown): error is BackendError {
  const status = error instanceof BackendError ? error.status : 0;
  return status >= 400 && status < 500 && status !== 408;
}
