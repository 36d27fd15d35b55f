import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/**
 * A loopback TCP proxy. To its clients, `stop` followed by `start` is a database restart. It keeps
 * listening meanwhile, so that no other test is assigned its port.
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isStopped = false;
  const server = createServer((socket) => {
    if (isStopped) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return {
    url: `postgresql://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    start() {
      isStopped = false;
    },
    stop() {
      isStopped = true;
      for (const socket of sockets) socket.destroy();
    },
    close: () => void server.close(),
  };
}
