import { createMemoryBackend } from '../../../dev/memoryBackend';

function createFakeCredentialStore() {
  let storedCredentials = null;
  return {
    load: async () => storedCredentials,
    async save(credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
}

/** Pass one `backend` to several devices, or `null` for a build without a server address. */
export function createFakeAccountServices(backend = createMemoryBackend()) {
  return { backend, credentials: createFakeCredentialStore() };
}
