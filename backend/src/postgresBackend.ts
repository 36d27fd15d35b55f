import { sql } from 'kysely';

import { consumeCode, sendCode } from './accounts/codes';
import { deleteAccount } from './accounts/deletion';
import { authenticateUser, createSession, deleteSession } from './accounts/sessions';
import { deleteExpiredData } from './db/cleanup';
import type { Database } from './db/schema';
import { syncRecords } from './sync/syncRecords';
import type { Clock, Mailer, ServerBackend } from './types';

interface PostgresBackendOptions {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  authSecret: string;
}

/** Stateless, so several server processes can share a database. */
export function createPostgresBackend({
  database,
  mailer,
  clock,
  authSecret,
}: PostgresBackendOptions): ServerBackend {
  return {
    requestCode: (request, callerAddress) =>
      sendCode({ database, authSecret, now: clock.now() }, mailer, request, callerAddress),

    async verifyCode(request) {
      const now = clock.now();
      await consumeCode({ database, authSecret, now }, request);
      return createSession(database, authSecret, request.email, now);
    },

    async checkToken(token) {
      await authenticateUser(database, token, clock.now());
    },

    async checkHealth() {
      await sql`select 1`.execute(database);
    },

    sync: (token, request) => syncRecords(database, token, request, clock.now()),
    signOut: (token) => deleteSession(database, token),
    deleteAccount: (token) => deleteAccount(database, authSecret, token, clock.now()),
    deleteExpiredData: () => deleteExpiredData(database, clock.now()),
  };
}
