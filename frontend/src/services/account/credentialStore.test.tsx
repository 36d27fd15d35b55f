import * as SecureStore from 'expo-secure-store';

import { createCredentialStore } from './credentialStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const CREDENTIALS = { token: 'token', userId: 'user', email: 'drummer@example.com' };

beforeEach(() => {
  const keychain = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
});

test('saved credentials are loaded after a relaunch', async () => {
  await createCredentialStore().save(CREDENTIALS);

  expect(await createCredentialStore().load()).toEqual(CREDENTIALS);
});

test('credentials are saved under a valid key, for this device only', async () => {
  await createCredentialStore().save(CREDENTIALS);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.any(String),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('clear removes the token and the email', async () => {
  const store = createCredentialStore();
  await store.save(CREDENTIALS);

  await store.clear();

  expect(await store.load()).toBeNull();
});

test('a value that cannot be decrypted loads as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await createCredentialStore().load()).toBeNull();
});

test.each(['{', '{"token":"token"}'])(
  'the malformed value %s loads as signed out',
  async (value) => {
    SecureStore.getItemAsync.mockResolvedValue(value);

    expect(await createCredentialStore().load()).toBeNull();
  },
);
