import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

export type Language = 'en' | 'ja';

export interface CallerInfo {
  /** Whom the per-client limits count. */
  client: string;
  language: Language;
}

export const Caller = createParamDecorator((_data, context) =>
  describeCaller(context.switchToHttp().getRequest<Request>()),
);

export function describeCaller(request: Request): CallerInfo {
  return {
    client: networkOf(request.ip ?? ''),
    language: request.acceptsLanguages('en', 'ja') === 'ja' ? 'ja' : 'en',
  };
}

/** An IPv6 subscriber can send from any address of a /64, so those count as one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.toByteArray().slice(0, 8).join()
    : address.toString();
}
