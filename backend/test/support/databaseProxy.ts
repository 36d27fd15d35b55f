import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** A loopback TCP proxy. To its clients, `stop` followed by `start` is a database restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return {
    url: `postgresql://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    start: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
