import { createCredentialStore } from './credentialStore';
import { createHttpBackend, isSecureApiUrl } from './httpBackend';
import type { AccountServices } from './types';

export function createAccountServices(apiUrl: string | undefined): AccountServices {
  return {
    backend: apiUrl && isSecureApiUrl(apiUrl) ? createHttpBackend(apiUrl) : null,
    credentials: createCredentialStore(),
  };
}
