import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@steady-set/core/sync/signIn';

const TOKEN_BYTE_COUNT = 32;
const USER_ID_BYTE_COUNT = 16;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Unkeyed, because a token cannot be guessed; changing `AUTH_SECRET` then signs nobody out. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For values that could be enumerated from a plain hash: codes, emails and IP addresses. */
export function computeHmac(authSecret: string, ...values: string[]): Buffer {
  return createHmac('sha256', authSecret).update(JSON.stringify(values)).digest();
}

/**
 * An address gets the same id when it signs up again after a deletion. Its devices then recognize
 * their setlists without having kept the address.
 */
export function deriveUserId(authSecret: string, email: string): string {
  return computeHmac(authSecret, 'user', email).toString('hex', 0, USER_ID_BYTE_COUNT);
}
