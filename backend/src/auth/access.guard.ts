import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS_RULE, type AccessRule, type BearerRequest } from './access.decorator';
import { AuthService } from './auth.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly auth: AuthService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get<AccessRule | undefined>(ACCESS_RULE, context.getHandler());
    if (!rule) {
      throw new Error(`${context.getHandler().name} declares no @Access rule.`);
    }
    const request = context.switchToHttp().getRequest<BearerRequest>();
    const { authorization = '' } = request.headers;
    if (rule === 'account' || (rule === 'optional' && authorization)) {
      request.bearer = await this.auth.identify(/^Bearer (.+)/i.exec(authorization)?.[1] ?? '');
    }
    return true;
  }
}
