import { BackendError } from '@steady-set/core/sync/backend';
import type { CodeRequest, VerifyRequest } from '@steady-set/core/sync/signIn';

import {
  CODE_LIFETIME_MS,
  consumeEmailQuota,
  createEmailQuota,
  MAX_ATTEMPTS_PER_CODE,
  MAX_DAILY_FAILURES_PER_EMAIL,
  type EmailQuota,
} from '../backend/src/accounts/rules';
import { generateCode } from '../backend/src/accounts/secrets';
import type { Clock, Mailer } from '../backend/src/types';

interface PendingCode {
  code: string | null;
  expiresAt: number;
  attemptCount: number;
  quota: EmailQuota;
}

interface MemoryCodes {
  sendCode(request: CodeRequest): Promise<void>;
  /** Throws unless the code is valid. */
  consumeCode(request: VerifyRequest): void;
  deleteCode(email: string): void;
}

export function createMemoryCodes(clock: Clock, mailer: Mailer): MemoryCodes {
  const codesByEmail = new Map<string, PendingCode>();
  return {
    async sendCode(request) {
      const now = clock.now();
      const storedQuota = codesByEmail.get(request.email)?.quota ?? createEmailQuota(now);
      const quota = consumeEmailQuota(storedQuota, now);
      const code = generateCode();
      await mailer.sendCode(request, code).catch(() => {
        throw new BackendError('mailFailed');
      });
      const expiresAt = now + CODE_LIFETIME_MS;
      codesByEmail.set(request.email, { code, expiresAt, attemptCount: 0, quota });
    },

    consumeCode({ email, code }) {
      const pending = codesByEmail.get(email);
      const canAttempt =
        pending?.code &&
        pending.expiresAt > clock.now() &&
        pending.attemptCount < MAX_ATTEMPTS_PER_CODE &&
        pending.quota.failureCount < MAX_DAILY_FAILURES_PER_EMAIL;
      if (!canAttempt) throw new BackendError('invalidCode');

      pending.attemptCount += 1;
      if (pending.code !== code) {
        pending.quota.failureCount += 1;
        throw new BackendError('invalidCode');
      }
      pending.code = null;
      pending.quota.sendCount -= 1;
    },

    deleteCode(email) {
      codesByEmail.delete(email);
    },
  };
}
