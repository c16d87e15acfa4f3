import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Answers with `inbox` as JSON. */
  inboxUrl: string;
  /** Newest first. */
  inbox: CaughtMail[];
  stop(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A real SMTP server that delivers nothing. Like any other, it knows no `.invalid` address. */
export async function startMailCatcher(
  onMail?: (mail: CaughtMail) => void,
  options?: SMTPServerOptions,
): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error(`5.1.2 No such domain: ${address}`) : null),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.unshift({ to, subject, text, receivedAt: new Date().toISOString() });
        onMail?.(inbox[0]);
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  const http = createServer((_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
      .end(JSON.stringify(inbox)),
  );

  return {
    smtpUrl: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    inboxUrl: `http://127.0.0.1:${await listenOnLoopback(http)}`,
    inbox,
    async stop() {
      http.close().closeAllConnections();
      await new Promise<void>(resolve => smtp.close(() => resolve()));
    },
  };
}
