import type { Server } from 'node:http';
import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

/** Longer than the minute that proxies commonly keep a connection, so none reuses a closed one. */
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 20_000;

@Injectable()
export class ConnectionsService implements OnModuleInit, BeforeApplicationShutdown {
  constructor(private readonly host: HttpAdapterHost) {}

  private get server(): Server {
    return this.host.httpAdapter.getHttpServer() as Server;
  }

  onModuleInit(): void {
    this.server.keepAliveTimeout = KEEP_ALIVE_MS;
  }

  /** Lets requests under way finish, but no kept-alive connection hold the process open. */
  beforeApplicationShutdown(): void {
    const { server } = this;
    server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
    const idle = setInterval(() => server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    server.once('close', () => [idle, deadline].forEach(clearTimeout));
  }
}
