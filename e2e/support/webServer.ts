import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import sirv from 'sirv';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../frontend/.cache/web', import.meta.url));

/** Serves the production web build on a free loopback port. */
export async function startWebServer() {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error('The web build is missing. Run `npm run build:test`.');
  const server = createServer(sirv(BUILD_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
