import { z } from 'zod';

export const ACCOUNT_KEY = 'account';

/** The part of a sign-in that is not secret. The token and email are in the credential store. */
export const accountRecordSchema = z.object({
  version: z.literal(1),
  userId: z.string(),
  /** The stored setlists contain every server change up to this cursor. */
  since: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
  /** The keys that were unreadable when `since` was saved. */
  unreadableKeys: z.array(z.string()).readonly(),
});

export type AccountRecord = z.infer<typeof accountRecordSchema>;

export function createAccountRecord(userId: string): AccountRecord {
  return { version: 1, userId, since: null, lastSyncAt: null, unreadableKeys: [] };
}
