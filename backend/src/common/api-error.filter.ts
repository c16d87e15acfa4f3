import { ERROR_STATUS, LIMITS, type ErrorBody } from '@hanken/contract';
import {
  Catch,
  HttpException,
  NotFoundException,
  PayloadTooLargeException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { isDatabaseOutage } from '../prisma/outage';
import { ApiError, unavailable } from './api-error';

/** Gives every failure the contract's shape. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response<ErrorBody>>();
    const { code, message, retryAfterSeconds } = markFailed(response, thrown);
    response.json({ code, message, retryAfterSeconds });
  }
}

/** Sets the status and headers for what was thrown, and notes it for the request's log line. */
export function markFailed(response: Response, thrown: unknown): ApiError {
  const error = toApiError(thrown, response);
  response.locals.error = error;
  response.status(ERROR_STATUS[error.code]);
  if (error.retryAfterSeconds) {
    response.setHeader('Retry-After', error.retryAfterSeconds);
  }
  if (error.code === 'unauthorized') {
    response.setHeader('WWW-Authenticate', 'Bearer');
  }
  return error;
}

function toApiError(thrown: unknown, { req }: Response): ApiError {
  if (thrown instanceof ApiError) {
    return thrown;
  }
  if (thrown instanceof NotFoundException) {
    return new ApiError('not_found', 'There is no such route.');
  }
  if (thrown instanceof PayloadTooLargeException) {
    return new ApiError('file_too_large', `The file is larger than ${LIMITS.photoBytes} bytes.`);
  }
  // Express's body parsers throw plain errors that carry a status.
  const status =
    thrown instanceof HttpException ? thrown.getStatus() : (thrown as { status?: number }).status;
  if (status === 413) {
    return new ApiError('body_too_large', `The body is larger than ${LIMITS.bodyBytes} bytes.`);
  }
  if (status !== undefined && status < 500) {
    return new ApiError('invalid_request', (thrown as Error).message);
  }
  if (isDatabaseOutage(thrown)) {
    return unavailable('database', thrown);
  }
  if (req.destroyed && !req.complete) {
    return new ApiError('invalid_request', 'The request was cut short.');
  }
  return new ApiError('internal_error', 'The server failed.', { cause: thrown });
}
