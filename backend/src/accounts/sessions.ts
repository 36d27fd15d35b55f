import { BackendError } from '@steady-set/core/sync/backend';
import type { Session } from '@steady-set/core/sync/signIn';

import type { Database } from '../db/schema';
import type { SyncState } from '../sync/changes';
import { DAY_MS, SESSION_LIFETIME_MS } from './rules';
import { deriveUserId, generateToken, hashToken } from './secrets';

/** A user's row joined with one of its sessions. */
export interface SessionUser extends SyncState {
  id: string;
  email: string;
  expiresAt: Date;
}

/** Also creates the user at the address's first sign-in. */
export function createSession(
  database: Database,
  authSecret: string,
  email: string,
  now: number,
): Promise<Session> {
  return database.transaction().execute(async (transaction) => {
    const id = deriveUserId(authSecret, email);
    const { id: userId } = await transaction
      .insertInto('users')
      .values({ id, email, lastChangedAt: new Date(now), recordCount: 0 })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();

    const token = generateToken();
    const expiresAt = new Date(now + SESSION_LIFETIME_MS);
    await transaction
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), userId, expiresAt })
      .execute();
    return { token, userId };
  });
}

/** Throws `unauthorized` if `user`, the row found for `token`, is missing or has expired. */
export async function renewSession(
  database: Database,
  token: string,
  user: SessionUser | undefined,
  now: number,
): Promise<SessionUser> {
  if (!user || user.expiresAt.getTime() <= now) {
    throw new BackendError('unauthorized', 'The token is not valid');
  }
  // Renewing at most daily keeps a sync without changes free of writes.
  const expiresAt = new Date(now + SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - user.expiresAt.getTime() >= DAY_MS) {
    await database
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', hashToken(token))
      .execute();
  }
  return user;
}

/** With `lockUser`, holds the user's row lock until the transaction ends. */
export async function authenticateUser(
  database: Database,
  token: string,
  now: number,
  { lockUser = false } = {},
): Promise<SessionUser> {
  const user = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'lastChangedAt', 'recordCount', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .$if(lockUser, (query) => query.forUpdate('users'))
    .executeTakeFirst();
  return renewSession(database, token, user, now);
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
