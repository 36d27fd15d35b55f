// The server's sync rules, apart from storage.
import type { SetlistRecord, Song } from '@steady-set/core/setlist/records';
import { BackendError } from '@steady-set/core/sync/backend';
import {
  MAX_RECORDS_PER_ACCOUNT,
  MAX_RECORDS_PER_PAGE,
  takePage,
} from '@steady-set/core/sync/limits';
import { mergeSetlist, mergeSong } from '@steady-set/core/sync/merge';
import type { SongUpload, SyncReply, SyncRequest } from '@steady-set/core/sync/protocol';

type TaggedRecord = { kind: 'setlist'; record: SetlistRecord } | { kind: 'song'; record: Song };

export type Entry = TaggedRecord & {
  /** Unique and increasing within an account, so that a page can end at any entry. */
  changedAt: Date;
  /** When the server received the tombstone. `updatedAt` comes from a device's clock. */
  deletedAt: Date | null;
};

export interface SyncState {
  /** The account's latest `changedAt`. */
  lastChangedAt: Date;
  recordCount: number;
}

function getEntryKey(kind: Entry['kind'], id: string): string {
  return `${kind}:${id}`;
}

/** Of two entries for one record, the later in `entries` is kept. */
export function indexEntries(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [getEntryKey(entry.kind, entry.record.id), entry]));
}

/** Returns the entries changed after `since`, oldest first. */
export function listEntriesSince(entries: ReadonlyMap<string, Entry>, since: Date): Entry[] {
  return [...entries.values()]
    .filter(({ changedAt }) => changedAt.getTime() > since.getTime())
    .sort((left, right) => left.changedAt.getTime() - right.changedAt.getTime());
}

function getDeletionTime(
  { record }: TaggedRecord,
  stored: Entry | undefined,
  now: number,
): Date | null {
  if (!record.deleted) return null;
  const isSameDeletion = stored?.record.deleted && stored.record.updatedAt === record.updatedAt;
  return isSameDeletion ? stored.deletedAt : new Date(now);
}

function mergeSongUpload(stored: Song | undefined, upload: SongUpload): Song {
  const setlistId = upload.setlistId ?? stored?.setlistId;
  if (!setlistId)
    throw new BackendError('invalidRequest', `New song ${upload.id} has no setlistId`);
  return mergeSong(stored, { ...upload, setlistId });
}

/**
 * Merges `request` into `storedEntries`, which comes from `indexEntries`. Returns the entries to
 * write, one per id, and the account's next state.
 */
export function planChanges(
  request: SyncRequest,
  storedEntries: ReadonlyMap<string, Entry>,
  state: SyncState,
  now: number,
): { changes: Entry[]; state: SyncState } {
  const changes = new Map<string, Entry>();
  let { lastChangedAt, recordCount } = state;

  function mergeEntry(key: string, mergeRecord: (stored?: Entry) => TaggedRecord): void {
    const stored = changes.get(key) ?? storedEntries.get(key);
    const merged = mergeRecord(stored);
    if (merged.record === stored?.record) return;
    if (!stored) recordCount += 1;
    lastChangedAt = new Date(Math.max(now, lastChangedAt.getTime() + 1));
    const deletedAt = getDeletionTime(merged, stored, now);
    changes.set(key, { changedAt: lastChangedAt, deletedAt, ...merged });
  }

  for (const update of request.setlists) {
    mergeEntry(getEntryKey('setlist', update.id), (stored) => ({
      kind: 'setlist',
      record: mergeSetlist(stored?.record, update),
    }));
  }
  for (const update of request.songs) {
    mergeEntry(getEntryKey('song', update.id), (stored) => ({
      kind: 'song',
      record: mergeSongUpload(stored?.kind === 'song' ? stored.record : undefined, update),
    }));
  }

  if (recordCount > MAX_RECORDS_PER_ACCOUNT) {
    const message = `The limit is ${MAX_RECORDS_PER_ACCOUNT} records per account`;
    throw new BackendError('accountFull', message);
  }
  return { changes: [...changes.values()], state: { lastChangedAt, recordCount } };
}

/** `entries` are the changes after the request's `since`, oldest first. */
export function createReply(
  entries: Entry[],
  lastChangedAt: Date,
  pageSize = MAX_RECORDS_PER_PAGE,
): SyncReply {
  const page = takePage(entries.slice(0, pageSize));
  const hasMore = page.length < entries.length;
  const lastEntry = page.at(-1);
  return {
    since: (hasMore && lastEntry ? lastEntry.changedAt : lastChangedAt).toISOString(),
    hasMore,
    setlists: page.filter((entry) => entry.kind === 'setlist').map(({ record }) => record),
    songs: page.filter((entry) => entry.kind === 'song').map(({ record }) => record),
  };
}
