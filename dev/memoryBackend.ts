import { BackendError, type BackendErrorCode } from '@steady-set/core/sync/backend';
import { MAX_RECORDS_PER_PAGE, REQUEST_TIMEOUT_MS } from '@steady-set/core/sync/limits';
import {
  codeRequestSchema,
  verifyRequestSchema,
  type CodeRequest,
  type Session,
} from '@steady-set/core/sync/signIn';

import { SESSION_LIFETIME_MS } from '../backend/src/accounts/rules';
import { deriveUserId, generateToken } from '../backend/src/accounts/secrets';
import { parseSyncRequest, parseValue } from '../backend/src/routes/parseRequest';
import type { Clock, ServerBackend } from '../backend/src/types';
import { createMailOutbox, type MailOutbox } from './mailOutbox';
import { createMemoryCodes } from './memoryCodes';
import {
  createMemoryRecords,
  eraseMemoryTombstones,
  syncMemoryRecords,
  type MemoryRecords,
} from './memoryRecords';

/** `timeout` rejects with `noConnection` after the request timeout; a code rejects at once. */
type Failure = BackendErrorCode | 'timeout';

interface User {
  userId: string;
  email: string;
  records: MemoryRecords;
}

interface MemoryBackend extends ServerBackend {
  outbox: MailOutbox;
  requestCode(request: CodeRequest): Promise<void>;
  /** Makes every request fail, until it is called with `null`. */
  setFailure(failure: Failure | null): void;
  /** Creates a session without a code. */
  signIn(email: string): Session;
}

interface MemoryBackendOptions {
  clock?: Clock;
  outbox?: MailOutbox;
  /** Records per reply. */
  pageSize?: number;
}

/** The stand-in for the server, in the app's tests and behind the routes in `npm run dev`. */
export function createMemoryBackend({
  clock = Date,
  outbox = createMailOutbox(),
  pageSize = MAX_RECORDS_PER_PAGE,
}: MemoryBackendOptions = {}): MemoryBackend {
  const codes = createMemoryCodes(clock, outbox);
  const usersByEmail = new Map<string, User>();
  const sessionsByToken = new Map<string, { user: User; expiresAt: number }>();
  let failure: Failure | null = null;

  async function applyFailure(): Promise<void> {
    if (failure === null) return;
    if (failure !== 'timeout') throw new BackendError(failure);
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    throw new BackendError('noConnection');
  }

  function signIn(email: string): Session {
    const user = usersByEmail.get(email) ?? {
      userId: deriveUserId('memory-backend', email),
      email,
      records: createMemoryRecords(clock.now()),
    };
    usersByEmail.set(email, user);
    const token = generateToken();
    sessionsByToken.set(token, { user, expiresAt: clock.now() + SESSION_LIFETIME_MS });
    return { token, userId: user.userId };
  }

  function authenticateUser(token: string): User {
    const session = sessionsByToken.get(token);
    if (!session || session.expiresAt <= clock.now()) throw new BackendError('unauthorized');
    session.expiresAt = clock.now() + SESSION_LIFETIME_MS;
    return session.user;
  }

  return {
    outbox,
    signIn,
    checkHealth: applyFailure,

    setFailure(nextFailure) {
      failure = nextFailure;
    },

    async requestCode(request) {
      await applyFailure();
      await codes.sendCode(parseValue(codeRequestSchema, request));
    },

    async verifyCode(request) {
      await applyFailure();
      const validRequest = parseValue(verifyRequestSchema, request);
      codes.consumeCode(validRequest);
      return signIn(validRequest.email);
    },

    async checkToken(token) {
      authenticateUser(token);
    },

    async sync(token, request) {
      await applyFailure();
      const validRequest = parseSyncRequest(request);
      const { records } = authenticateUser(token);
      return syncMemoryRecords(records, validRequest, clock.now(), pageSize);
    },

    async signOut(token) {
      await applyFailure();
      sessionsByToken.delete(token);
    },

    async deleteAccount(token) {
      await applyFailure();
      const user = authenticateUser(token);
      usersByEmail.delete(user.email);
      codes.deleteCode(user.email);
      for (const [sessionToken, session] of sessionsByToken) {
        if (session.user === user) sessionsByToken.delete(sessionToken);
      }
    },

    async deleteExpiredData() {
      for (const { records } of usersByEmail.values()) eraseMemoryTombstones(records, clock.now());
    },
  };
}
