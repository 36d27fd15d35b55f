import { createSession } from '../backend/src/accounts/sessions';
import { openDatabase } from '../backend/src/db/database';
import { createPostgresBackend } from '../backend/src/postgresBackend';
import { createServer } from '../backend/src/server';
import type { ServerBackend } from '../backend/src/types';
import { DEMO_EMAIL, seedDemoSetlist } from './demoAccount';
import type { MailOutbox } from './mailOutbox';
import { createMemoryBackend } from './memoryBackend';

const AUTH_SECRET = 'development';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevelopmentBackend {
  backend: ServerBackend;
  demoToken: string;
  close(): Promise<void>;
}

interface DevelopmentApiOptions {
  port: number;
  outbox: MailOutbox;
  /** Without it, the routes serve the in-memory backend. */
  databaseUrl?: string;
}

async function openBackend(outbox: MailOutbox, databaseUrl?: string): Promise<DevelopmentBackend> {
  if (!databaseUrl) {
    const backend = createMemoryBackend({ outbox });
    return { backend, demoToken: backend.signIn(DEMO_EMAIL).token, close: async () => {} };
  }
  const database = await openDatabase(databaseUrl);
  const { token } = await createSession(database, AUTH_SECRET, DEMO_EMAIL, Date.now());
  return {
    backend: createPostgresBackend({
      database,
      mailer: outbox,
      clock: Date,
      authSecret: AUTH_SECRET,
    }),
    demoToken: token,
    close: () => database.destroy(),
  };
}

export async function startDevelopmentApi({
  port,
  outbox,
  databaseUrl,
}: DevelopmentApiOptions): Promise<{ url: string; close(): Promise<void> }> {
  const { backend, demoToken, close: closeBackend } = await openBackend(outbox, databaseUrl);
  await seedDemoSetlist(backend, demoToken);
  await backend.signOut(demoToken);

  const server = await createServer({ backend, logLevel: 'warn', corsOrigins: [LOOPBACK_ORIGIN] });
  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    async close() {
      await server.close();
      await closeBackend();
    },
  };
}
