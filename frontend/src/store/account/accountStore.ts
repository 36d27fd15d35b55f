import { isVisible } from '@steady-set/core/library/document';
import { BackendError, type Backend } from '@steady-set/core/sync/backend';
import { codeRequestSchema } from '@steady-set/core/sync/signIn';
import { createStore } from 'zustand/vanilla';

import type { Credentials } from '../../services/account/types';
import type { Services } from '../../services/types';
import type { LibraryStore } from '../library/types';
import type { StorageStore } from '../storage/types';
import {
  ACCOUNT_KEY,
  accountRecordSchema,
  createAccountRecord,
  type AccountRecord,
} from './accountRecord';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { createSyncSession } from './syncSession';
import type { AccountErrorCode, AccountState, AccountStore } from './types';

const SIGNED_OUT = {
  account: null,
  needsSignIn: false,
  isSyncing: false,
  syncError: null,
  foreignSetlistCount: 0,
} satisfies Partial<AccountState>;

function ignoreError(): void {}

export function createAccountStore(
  { account: { backend, credentials: credentialStore }, clock, device }: Services,
  { storage, library }: { storage: StorageStore; library: LibraryStore },
): AccountStore {
  const { readValue, writeValue, subscribeToValue, waitForWrites } = storage.getState();

  return createStore<AccountState>((set, get) => {
    let signIn: { token: string; scheduler: SyncScheduler } | null = null;

    function getBackend(): Backend {
      if (!backend) throw new BackendError('unavailable', 'The build has no server address');
      return backend;
    }

    function updateForeignSetlistCount(): void {
      const { account } = get();
      const foreignSetlistCount = [...library.getState().documents.values()].filter(
        (document) => account && document.ownerId !== account.userId && isVisible(document),
      ).length;
      if (foreignSetlistCount !== get().foreignSetlistCount) set({ foreignSetlistCount });
    }

    function handleSyncFailure(syncError: AccountErrorCode): void {
      const needsSignIn = syncError === 'unauthorized';
      if (needsSignIn) signIn?.scheduler.stop();
      set({ isSyncing: false, syncError, needsSignIn });
    }

    function endSignIn(): void {
      signIn?.scheduler.stop();
      signIn = null;
      library.getState().setOwner(null);
      set(SIGNED_OUT);
    }

    /** `storedRecord` is `null` for a new sign-in, which starts with a full exchange. */
    function startSignIn(
      { token, userId, email }: Credentials,
      storedRecord: AccountRecord | null,
    ): void {
      signIn?.scheduler.stop();
      library.getState().setOwner(userId);
      const record = storedRecord ?? createAccountRecord(userId);
      const session = createSyncSession({
        backend: getBackend(),
        clock,
        storage,
        library,
        token,
        record,
      });
      if (!storedRecord) session.resetProgress();
      const scheduler = createSyncScheduler(session, {
        onStart: () => set({ isSyncing: true }),
        onSuccess: (lastSyncAt) =>
          set({ isSyncing: false, syncError: null, account: { userId, email, lastSyncAt } }),
        onFailure: handleSyncFailure,
      });
      signIn = { token, scheduler };
      set({ ...SIGNED_OUT, account: { userId, email, lastSyncAt: record.lastSyncAt } });
      updateForeignSetlistCount();
      void scheduler.requestSync('changes');
    }

    /** The token is saved last, so that no launch resumes with an earlier sign-in's progress. */
    async function saveCredentials(credentials: Credentials): Promise<void> {
      await waitForWrites();
      // If this fails, the sign-in lasts until the app closes.
      if (signIn?.token === credentials.token)
        await credentialStore.save(credentials).catch(ignoreError);
    }

    /** A token can outlive a reinstall and a backup restores a record, so both must be present. */
    function resumeSignIn(credentials: Credentials | null, record: AccountRecord | null): void {
      if (!credentials || credentials.userId !== record?.userId) {
        if (signIn) endSignIn();
      } else if (credentials.token !== signIn?.token) {
        startSignIn(credentials, record);
      }
    }

    async function clearSignIn(): Promise<void> {
      endSignIn();
      writeValue(ACCOUNT_KEY, null);
      // Without the record the credentials are unusable, and the next launch clears them.
      await credentialStore.clear().catch(ignoreError);
    }

    return {
      isAvailable: backend !== null,
      ...SIGNED_OUT,

      async load() {
        if (!backend) return;
        const [credentials, record] = await Promise.all([
          credentialStore.load(),
          readValue(ACCOUNT_KEY, accountRecordSchema),
        ]);
        const isRecordMissing = !record && !storage.getState().unreadableKeys.includes(ACCOUNT_KEY);
        if (credentials && isRecordMissing) await credentialStore.clear().catch(ignoreError);
        resumeSignIn(credentials, record);

        subscribeToValue(ACCOUNT_KEY, accountRecordSchema, (otherTabRecord) => {
          void credentialStore.load().then((stored) => resumeSignIn(stored, otherTabRecord));
        });
        device.lifecycle.subscribe((isForeground) =>
          signIn?.scheduler.handleLifecycleChange(isForeground),
        );
        library.subscribe((state, previous) => {
          if (!signIn || state.documents === previous.documents) return;
          signIn.scheduler.handleLibraryChange();
          updateForeignSetlistCount();
        });
      },

      requestCode: async (email, language) => getBackend().requestCode({ email, language }),

      async verifyCode(email, code) {
        const session = await getBackend().verifyCode({ email, code });
        const credentials = { ...session, email: codeRequestSchema.parse({ email }).email };
        startSignIn(credentials, null);
        void saveCredentials(credentials);
      },

      async syncNow() {
        if (!get().needsSignIn) set({ syncError: null });
        await signIn?.scheduler.requestSync('everything');
      },

      async signOut() {
        // Offline, the token is not revoked; no copy of it remains, and it expires on the server.
        if (signIn) void getBackend().signOut(signIn.token).catch(ignoreError);
        await clearSignIn();
      },

      async deleteAccount() {
        const deletedSignIn = signIn;
        if (!deletedSignIn) throw new BackendError('unauthorized');
        try {
          await getBackend().deleteAccount(deletedSignIn.token);
        } catch (error) {
          const isUnauthorized = error instanceof BackendError && error.code === 'unauthorized';
          if (isUnauthorized && signIn === deletedSignIn) handleSyncFailure('unauthorized');
          throw error;
        }
        if (signIn === deletedSignIn) await clearSignIn();
      },
    };
  });
}
