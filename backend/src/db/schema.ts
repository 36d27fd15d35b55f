import type { ColumnType, Kysely } from 'kysely';

import type { EmailQuota } from '../accounts/rules';
import type { Entry, SyncState } from '../sync/changes';

/** Names are snake_case in SQL; Kysely's CamelCasePlugin converts them. */
export interface Tables {
  users: SyncState & { id: string; email: string };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Date };
  signInCodes: EmailQuota & {
    emailHash: Buffer;
    /** `null` before the first code is sent and after a code is used. */
    codeHash: Buffer | null;
    expiresAt: Date | null;
    attemptCount: ColumnType<number, undefined, number>;
  };
  callerQuotas: { callerHash: Buffer; windowEndsAt: Date; sendCount: number };
  records: {
    userId: string;
    kind: Entry['kind'];
    id: string;
    /** The whole record as JSON, so that a new song field needs no migration. */
    record: Entry['record'];
    changedAt: Date;
    deletedAt: Date | null;
    isErased: boolean;
  };
}

export type Database = Kysely<Tables>;
