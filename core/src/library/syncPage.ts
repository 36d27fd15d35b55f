import isEqual from 'fast-deep-equal';

import type { Song } from '../setlist/records';
import { pickSongContent } from '../setlist/song';
import { formatTimestamp } from '../sync/timestamp';
import {
  createEmptyDocument,
  indexSongsById,
  markSongsUnsent,
  type DocumentMap,
  type SetlistDocument,
} from './document';
import { mergeRecords } from './mergeDocument';
import { acknowledgeRecords, isSong, type RecordGroup, type SyncRecord } from './outbox';
import { hasContent } from './retention';

/** One request that the server accepted, and its reply. */
interface SyncPage {
  ownerId: string;
  sent: readonly SyncRecord[];
  received: readonly SyncRecord[];
}

function groupBySetlist(records: readonly SyncRecord[]): Map<string, RecordGroup> {
  const groups = new Map<string, RecordGroup>();
  for (const record of records) {
    const setlistId = isSong(record) ? record.setlistId : record.id;
    const group = groups.get(setlistId) ?? { songs: [] };
    if (isSong(record)) group.songs.push(record);
    else group.record = record;
    groups.set(setlistId, group);
  }
  return groups;
}

function isContentReplaced(song: Song, mergedSong: Song = song): boolean {
  // An erased song cannot be opened again, so its earlier version would be unreachable.
  if (song === mergedSong || !hasContent(mergedSong)) return false;
  return !isEqual(pickSongContent(song), pickSongContent(mergedSong));
}

function receiveRecords(
  document: SetlistDocument,
  group: RecordGroup,
  now: number,
): SetlistDocument {
  const merged = mergeRecords(document, group);
  const mergedSongs = indexSongsById(merged);
  // Where the merge differs from the server's record, the server is behind and needs this one.
  const outdatedSongs = group.songs.filter((song) => !isEqual(song, mergedSongs.get(song.id)));
  const isRecordOutdated = group.record !== undefined && !isEqual(group.record, merged.record);
  if (merged === document && outdatedSongs.length === 0 && !isRecordOutdated) return document;

  const replacedVersions = document.songs
    .filter((song) => isContentReplaced(song, mergedSongs.get(song.id)))
    .map((song) => ({ song, replacedAt: formatTimestamp(now) }));
  const outdatedIds = outdatedSongs.map((song) => song.id);
  return {
    ...markSongsUnsent(merged, outdatedIds),
    isRecordUnsent: merged.isRecordUnsent || isRecordOutdated,
    replacedVersions: [...merged.replacedVersions, ...replacedVersions],
  };
}

/** Returns the documents that `page` concerns. It reads no other document. */
export function applySyncPage(
  documents: DocumentMap,
  page: SyncPage,
  now: number,
): SetlistDocument[] {
  const sentGroups = groupBySetlist(page.sent);
  const receivedGroups = groupBySetlist(page.received);
  const setlistIds = new Set([...sentGroups.keys(), ...receivedGroups.keys()]);
  return [...setlistIds].flatMap((setlistId) => {
    const document = documents.get(setlistId) ?? createEmptyDocument(setlistId, page.ownerId);
    // Two accounts can hold the same id. One account's records never enter the other's setlist.
    if (document.ownerId !== page.ownerId) return [];
    const sent = sentGroups.get(setlistId);
    const received = receivedGroups.get(setlistId);
    const acknowledged = sent ? acknowledgeRecords(document, sent) : document;
    return [received ? receiveRecords(acknowledged, received, now) : acknowledged];
  });
}
