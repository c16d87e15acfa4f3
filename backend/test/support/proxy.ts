import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../../../dev/backend/mailCatcher';

/** Stands between a server and PostgreSQL or SMTP, to play an outage that no one else notices. */
export async function startProxy(target: string) {
  const url = new URL(target);
  const [port, folder] = [Number(url.port || 5432), url.searchParams.get('host')];
  const upstream = folder ? { path: `${folder}/.s.PGSQL.${port}` } : { host: url.hostname, port };
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'silent' = 'up';

  const server = createServer(near => {
    if (state === 'down') {
      near.resetAndDestroy();
      return;
    }
    const far = connect(upstream);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', data => state === 'up' && to.write(data));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  function cut() {
    state = 'down';
    sockets.forEach(socket => socket.destroy());
  }
  return {
    url: url.href,
    cut,
    /** Keeps connections open and lets nothing through. */
    silence: () => (state = 'silent'),
    mend: () => (state = 'up'),
    stop() {
      cut();
      server.close();
    },
  };
}
