import { z } from 'zod';

import type { SyncReply, SyncRequest } from './protocol';
import type { CodeRequest, Session, VerifyRequest } from './signIn';

/** The HTTP status of each error that the server reports. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  /** The sign-in code is wrong, expired or used. */
  invalidCode: 401,
  /** The token is missing, expired or revoked. */
  unauthorized: 401,
  httpsRequired: 403,
  notFound: 404,
  requestTooLarge: 413,
  accountFull: 413,
  /** The previous code was sent less than `RESEND_INTERVAL_SECONDS` ago. */
  resendTooSoon: 429,
  rateLimited: 429,
  serverError: 500,
  mailFailed: 502,
  unavailable: 503,
} as const;

type ServerErrorCode = keyof typeof ERROR_STATUSES;
/** `noConnection` means that no reply arrived: the request may or may not have been applied. */
export type BackendErrorCode = ServerErrorCode | 'noConnection';

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUSES) as ServerErrorCode[]),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export class BackendError extends Error {
  readonly code: BackendErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: BackendErrorCode, message: string = code, retryAfterSeconds?: number) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): BackendErrorCode {
  return error instanceof BackendError ? error.code : 'serverError';
}

/** Every method rejects with a `BackendError`. */
export interface Backend {
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<Session>;
  /** Merges the request's records, then returns one page of changes, its own included. */
  sync(token: string, request: SyncRequest): Promise<SyncReply>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}
