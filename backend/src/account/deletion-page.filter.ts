import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { markFailed } from '../common/api-error.filter';
import { describeCaller } from '../common/caller.decorator';
import { deletionPage } from './deletion-page';

const typedSchema = z
  .object({ email: z.string(), code: z.string().optional() })
  .catch({ email: '' });

/** Shows a failure on the step that can put it right, with the address kept. */
@Catch()
export class DeletionPageFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const error = markFailed(response, thrown).code;
    const { email, code } = typedSchema.parse(response.req.body);
    const startOver = code === undefined || error === 'expired_code' || error === 'invalid_email';
    const { language } = describeCaller(response.req);
    response.send(deletionPage({ step: startOver ? 'email' : 'code', language, email, error }));
  }
}
