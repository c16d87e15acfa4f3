import type { ErrorCode } from '@hanken/contract';
import { createZodValidationPipe } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { ApiError } from './api-error';

const FIELD_CODES = new Map<unknown, ErrorCode>([
  ['email', 'invalid_email'],
  ['takenOn', 'impossible_date'],
  ['name', 'not_found'],
]);

export const ValidationPipe = createZodValidationPipe({
  createValidationException: error => {
    const [{ path, message }] = (error as ZodError).issues;
    const code = FIELD_CODES.get(path[0]) ?? 'invalid_request';
    return new ApiError(code, `${path.join('.') || 'body'}: ${message}`);
  },
});
