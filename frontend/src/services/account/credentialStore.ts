import { sessionSchema } from '@steady-set/core/sync/signIn';
import { z } from 'zod';

import { deleteSecret, readSecret, writeSecret } from './secretStorage';
import type { CredentialStore } from './types';

const STORAGE_KEY = 'steady-set.credentials.v1';

const credentialsSchema = sessionSchema.extend({ email: z.string() });

export function createCredentialStore(): CredentialStore {
  return {
    async load() {
      try {
        const text = await readSecret(STORAGE_KEY);
        return text === null ? null : credentialsSchema.parse(JSON.parse(text));
      } catch {
        // After an Android restore the value cannot be decrypted; the user signs in again.
        return null;
      }
    },
    save: (credentials) => writeSecret(STORAGE_KEY, JSON.stringify(credentials)),
    clear: () => deleteSecret(STORAGE_KEY),
  };
}
