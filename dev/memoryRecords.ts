import { TOMBSTONE_RETENTION_MS } from '@steady-set/core/sync/limits';
import { eraseSongContent } from '@steady-set/core/sync/merge';
import type { SyncReply, SyncRequest } from '@steady-set/core/sync/protocol';

import {
  createReply,
  indexEntries,
  listEntriesSince,
  planChanges,
  type Entry,
  type SyncState,
} from '../backend/src/sync/changes';

/** The setlists and songs of one account. */
export interface MemoryRecords {
  entries: Map<string, Entry>;
  state: SyncState;
}

export function createMemoryRecords(now: number): MemoryRecords {
  return { entries: new Map(), state: { lastChangedAt: new Date(now), recordCount: 0 } };
}

export function syncMemoryRecords(
  records: MemoryRecords,
  request: SyncRequest,
  now: number,
  pageSize: number,
): SyncReply {
  const { changes, state } = planChanges(request, records.entries, records.state, now);
  records.entries = indexEntries([...records.entries.values(), ...changes]);
  records.state = state;

  const entries = listEntriesSince(records.entries, new Date(request.since ?? 0));
  return createReply(entries, state.lastChangedAt, pageSize);
}

export function eraseMemoryTombstones(records: MemoryRecords, now: number): void {
  const entries = [...records.entries.values()];
  const liveSetlistIds = new Set(
    entries.flatMap(({ kind, record }) =>
      kind === 'song' && !record.deleted ? [record.setlistId] : [],
    ),
  );
  for (const entry of entries) {
    if (!entry.deletedAt || entry.deletedAt.getTime() > now - TOMBSTONE_RETENTION_MS) continue;
    if (entry.kind === 'song') entry.record = eraseSongContent(entry.record);
    else if (!liveSetlistIds.has(entry.record.id)) entry.record = { ...entry.record, name: '' };
  }
}
