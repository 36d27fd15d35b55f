import type { SetlistDocument } from '@steady-set/core/library/document';
import {
  hasUnsentRecords,
  isSong,
  listUnsentRecords,
  markAllUnsent,
  type SyncRecord,
} from '@steady-set/core/library/outbox';
import { applySyncPage } from '@steady-set/core/library/syncPage';
import type { Timestamp } from '@steady-set/core/setlist/records';
import { BackendError, type Backend, type BackendErrorCode } from '@steady-set/core/sync/backend';
import { takePage } from '@steady-set/core/sync/limits';
import { formatTimestamp } from '@steady-set/core/sync/timestamp';

import type { Clock } from '../../services/types';
import type { LibraryStore } from '../library/types';
import type { StorageStore } from '../storage/types';
import { ACCOUNT_KEY, type AccountRecord } from './accountRecord';

/** These concern one page of uploads. Other pages, and downloads, can still succeed. */
const PAGE_REFUSALS: readonly BackendErrorCode[] = [
  'accountFull',
  'requestTooLarge',
  'invalidRequest',
];

/** The exchange left out setlists whose owner could not be saved. */
export class UnsavedOwnerError extends Error {}

interface SyncSessionOptions {
  backend: Backend;
  clock: Clock;
  storage: StorageStore;
  library: LibraryStore;
  token: string;
  record: AccountRecord;
}

/** `everything` sends and receives every record, which repairs a server restored from a backup. */
export type SyncScope = 'changes' | 'everything';

/** The exchange of records for one sign-in. */
export interface SyncSession {
  hasUnsentRecords(): boolean;
  /** Marks every record unsent and clears the cursor. Both are saved, so a relaunch resumes. */
  resetProgress(): void;
  /** Sends unsent records and receives changes. Resolves to the time at which it finished. */
  exchange(scope: SyncScope): Promise<Timestamp>;
  /** After this, replies are dropped and nothing is written. */
  close(): void;
}

export function createSyncSession(options: SyncSessionOptions): SyncSession {
  const { backend, clock, storage, library, token } = options;
  const { userId } = options.record;
  let record = options.record;
  let isClosed = false;
  /** Setlists whose missing name has already caused a full download. */
  const reloadedSetlistIds = new Set<string>();

  // The server still has what a newly unreadable key held, but only before the cursor.
  if (storage.getState().unreadableKeys.some((key) => !record.unreadableKeys.includes(key)))
    record = { ...record, since: null };

  function listOwnDocuments(): SetlistDocument[] {
    return [...library.getState().documents.values()].filter(({ ownerId }) => ownerId === userId);
  }

  /** The cursor is saved only after the records that it covers, or a crash would skip them. */
  async function saveRecord(changes: Partial<AccountRecord>): Promise<void> {
    const { flushWrites, writeValue, unreadableKeys } = storage.getState();
    record = { ...record, ...changes, unreadableKeys };
    if ((await flushWrites()) && !isClosed) writeValue(ACCOUNT_KEY, record);
  }

  function resetProgress(): void {
    library.getState().putSyncedDocuments(listOwnDocuments().map(markAllUnsent));
    record = { ...record, since: null };
    storage.getState().writeValue(ACCOUNT_KEY, record);
  }

  /** Resolves to whether the server has more changes. */
  async function exchangePage(sent: readonly SyncRecord[]): Promise<boolean> {
    const { since } = record;
    const setlists = sent.filter((sentRecord) => !isSong(sentRecord));
    const reply = await backend.sync(token, { since, setlists, songs: sent.filter(isSong) });
    if (isClosed) return false;

    const { documents, putSyncedDocuments } = library.getState();
    const page = { ownerId: userId, sent, received: [...reply.setlists, ...reply.songs] };
    putSyncedDocuments(applySyncPage(documents, page, clock.now()));

    const wasServerRestored = since !== null && reply.since < since;
    if (wasServerRestored) resetProgress();
    else await saveRecord({ since: reply.since });
    return wasServerRestored || reply.hasMore;
  }

  async function exchangePages(): Promise<void> {
    // Records that are marked after this point wait for the next exchange, so that this one ends.
    const documents = listOwnDocuments();
    // A setlist's owner is saved before its upload, so that no other account can adopt it.
    const isSaved = await storage.getState().flushWrites();
    const { isStoredWithoutOwner } = library.getState();
    const sendableDocuments = documents.filter(
      (document) => isSaved || !isStoredWithoutOwner(document.record.id),
    );
    const unsentRecords = sendableDocuments.flatMap(listUnsentRecords);

    let refusal: BackendError | null = null;
    let hasMore = true;
    while (!isClosed && (hasMore || unsentRecords.length > 0)) {
      const page = unsentRecords.splice(0, takePage(unsentRecords).length);
      try {
        hasMore = await exchangePage(page);
      } catch (error) {
        const isPageRefused = error instanceof BackendError && PAGE_REFUSALS.includes(error.code);
        if (!isPageRefused || page.length === 0) throw error;
        refusal = error;
      }
    }
    if (refusal) throw refusal;
    if (sendableDocuments.length < documents.length) throw new UnsavedOwnerError();
  }

  /** A song can arrive for a deleted setlist whose name this device has already erased. */
  async function reloadMissingNames(): Promise<void> {
    const setlistIds = listOwnDocuments()
      .filter((document) => document.record.name === '' && document.songs.length > 0)
      .map((document) => document.record.id);
    if (setlistIds.every((id) => reloadedSetlistIds.has(id))) return;
    for (const id of setlistIds) reloadedSetlistIds.add(id);
    record = { ...record, since: null };
    await exchangePages();
  }

  return {
    hasUnsentRecords: () => listOwnDocuments().some(hasUnsentRecords),
    resetProgress,
    async exchange(scope) {
      if (scope === 'everything') {
        // A first request ensures that nothing changes locally when offline or after a 401.
        await exchangePage([]);
        if (!isClosed) resetProgress();
      }
      await exchangePages();
      await reloadMissingNames();
      const lastSyncAt = formatTimestamp(clock.now());
      await saveRecord({ lastSyncAt });
      return lastSyncAt;
    },
    close() {
      isClosed = true;
    },
  };
}
