import type { Backend } from '@steady-set/core/sync/backend';

export interface Credentials {
  token: string;
  userId: string;
  email: string;
}

export interface CredentialStore {
  /** Resolves to `null` if nothing is stored or the stored value is unreadable. */
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface AccountServices {
  /** `null` in a build without a usable server address. */
  backend: Backend | null;
  credentials: CredentialStore;
}
