import type { Backend } from '@steady-set/core/sync/backend';
import type { CodeRequest } from '@steady-set/core/sync/signIn';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  sendCode(request: CodeRequest, code: string): Promise<void>;
}

/** What the routes serve. Its methods take requests that have passed the schemas in core. */
export interface ServerBackend extends Omit<Backend, 'requestCode'> {
  requestCode(request: CodeRequest, callerAddress: string): Promise<void>;
  /** Rejects with `unauthorized` unless `token` is valid. */
  checkToken(token: string): Promise<void>;
  checkHealth(): Promise<void>;
  /** Deletes expired codes and sessions, and erases the content of old tombstones. */
  deleteExpiredData(): Promise<void>;
}
