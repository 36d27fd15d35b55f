import { BackendError } from '@steady-set/core/sync/backend';
import type { CodeRequest, VerifyRequest } from '@steady-set/core/sync/signIn';
import { sql } from 'kysely';

import type { Database } from '../db/schema';
import type { Mailer } from '../types';
import {
  CODE_LIFETIME_MS,
  consumeEmailQuota,
  createEmailQuota,
  createRateLimitError,
  HOUR_MS,
  MAX_ATTEMPTS_PER_CODE,
  MAX_DAILY_FAILURES_PER_EMAIL,
  MAX_HOURLY_SENDS_PER_CALLER,
} from './rules';
import { computeHmac, generateCode } from './secrets';

interface CodeContext {
  database: Database;
  authSecret: string;
  now: number;
}

export function hashEmail(authSecret: string, email: string): Buffer {
  return computeHmac(authSecret, 'email', email);
}

function hashCode(authSecret: string, email: string, code: string): Buffer {
  return computeHmac(authSecret, 'code', email, code);
}

async function consumeCallerQuota(
  { database, authSecret, now }: CodeContext,
  callerAddress: string,
): Promise<void> {
  const callerHash = computeHmac(authSecret, 'caller', callerAddress);
  const windowEndsAt = new Date(now - (now % HOUR_MS) + HOUR_MS);
  const { sendCount } = await database
    .insertInto('callerQuotas')
    .values({ callerHash, windowEndsAt, sendCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['callerHash', 'windowEndsAt'])
        .doUpdateSet({ sendCount: sql`caller_quotas.send_count + 1` }),
    )
    .returning('sendCount')
    .executeTakeFirstOrThrow();
  if (sendCount > MAX_HOURLY_SENDS_PER_CALLER) {
    const message = `The limit is ${MAX_HOURLY_SENDS_PER_CALLER} codes per IP address per hour`;
    throw createRateLimitError(message, windowEndsAt, now);
  }
}

/** One transaction, so a request that either quota refuses counts against neither. */
async function reserveSend(
  context: CodeContext,
  emailHash: Buffer,
  callerAddress: string,
): Promise<void> {
  const { database, now } = context;
  await database.transaction().execute(async (transaction) => {
    // The no-op update locks an existing row, so parallel requests take turns.
    const quota = await transaction
      .insertInto('signInCodes')
      .values({ emailHash, ...createEmailQuota(now) })
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ emailHash }))
      .returning(['resendAt', 'windowEndsAt', 'sendCount', 'failureCount'])
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('signInCodes')
      .set(consumeEmailQuota(quota, now))
      .where('emailHash', '=', emailHash)
      .execute();
    await consumeCallerQuota({ ...context, database: transaction }, callerAddress);
  });
}

/**
 * Never reads `users`, so the reply cannot reveal that an account exists. No connection is held
 * while the mail is sent, and a failed send leaves the previous code valid.
 */
export async function sendCode(
  context: CodeContext,
  mailer: Mailer,
  request: CodeRequest,
  callerAddress: string,
): Promise<void> {
  const { database, authSecret, now } = context;
  const emailHash = hashEmail(authSecret, request.email);
  const rowUpdate = database.updateTable('signInCodes').where('emailHash', '=', emailHash);
  await reserveSend(context, emailHash, callerAddress);

  const code = generateCode();
  try {
    await mailer.sendCode(request, code);
  } catch (cause) {
    await rowUpdate.set({ resendAt: new Date(0), sendCount: sql`send_count - 1` }).execute();
    throw Object.assign(new BackendError('mailFailed', 'The email could not be sent'), { cause });
  }
  await rowUpdate
    .set({
      codeHash: hashCode(authSecret, request.email, code),
      expiresAt: new Date(now + CODE_LIFETIME_MS),
      attemptCount: 0,
    })
    .execute();
}

/** Checks the limits, counts the attempt and uses up a correct code in one atomic UPDATE. */
export async function consumeCode(
  { database, authSecret, now }: CodeContext,
  { email, code }: VerifyRequest,
): Promise<void> {
  const codeHash = hashCode(authSecret, email, code);
  const row = await database
    .updateTable('signInCodes')
    .set({
      attemptCount: sql`attempt_count + 1`,
      failureCount: sql`failure_count + (code_hash <> ${codeHash})::integer`,
      sendCount: sql`send_count - (code_hash = ${codeHash})::integer`,
      codeHash: sql`nullif(code_hash, ${codeHash})`,
    })
    .where('emailHash', '=', hashEmail(authSecret, email))
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', new Date(now))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('failureCount', '<', MAX_DAILY_FAILURES_PER_EMAIL)
    .returning(sql<boolean>`code_hash is null`.as('isCorrect'))
    .executeTakeFirst();
  if (!row?.isCorrect) throw new BackendError('invalidCode', 'The code is wrong or has expired');
}
