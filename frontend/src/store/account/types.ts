import type { Timestamp } from '@steady-set/core/setlist/records';
import type { BackendErrorCode } from '@steady-set/core/sync/backend';
import type { StoreApi } from 'zustand';

export type AccountErrorCode = BackendErrorCode | 'storageFailed';

interface Account {
  userId: string;
  email: string;
  lastSyncAt: Timestamp | null;
}

export interface AccountState {
  /** False in a build without a server address. */
  isAvailable: boolean;
  /** `null` while signed out. */
  account: Account | null;
  /** The server refused the token. `account` is kept and sync pauses until the next sign-in. */
  needsSignIn: boolean;
  isSyncing: boolean;
  /** Why the last sync failed; `null` if it succeeded. */
  syncError: AccountErrorCode | null;
  /** Setlists on this device that belong to another account and are not synchronized. */
  foreignSetlistCount: number;

  load: () => Promise<void>;
  /** Rejects with a `BackendError`. */
  requestCode: (email: string, language?: string) => Promise<void>;
  /** Rejects with a `BackendError`. Resolves once signed in, while the first sync runs. */
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Exchanges every record. Never rejects: a failure sets `syncError`. */
  syncNow: () => Promise<void>;
  /** Works offline and never rejects. Local data stays. */
  signOut: () => Promise<void>;
  /** Rejects with a `BackendError`; `unauthorized` also sets `needsSignIn`. Local data stays. */
  deleteAccount: () => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;
