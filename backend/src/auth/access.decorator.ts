import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension, ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Bearer } from './auth.service';

/** `optional` lets anyone in, and checks a token if one is sent. */
export type AccessRule = 'public' | 'optional' | 'account';

export const ACCESS_RULE = Symbol('access rule');

export type BearerRequest = Request & { bearer?: Bearer };

/** Says who may call a route. A route without it serves no one. */
export function Access(rule: AccessRule): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE, rule),
    ApiExtension('x-access', rule),
    ...(rule === 'public' ? [] : [ApiBearerAuth()]),
    ...(rule === 'optional' ? [ApiSecurity({})] : []),
  );
}

export const SignedIn = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<BearerRequest>().bearer,
);
