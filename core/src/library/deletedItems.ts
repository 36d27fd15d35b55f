import type { SetlistRecord, Song, Timestamp } from '../setlist/records';
import {
  compareText,
  isVisible,
  putUnsentSongs,
  type DocumentMap,
  type SetlistDocument,
} from './document';
import { setDeleted, undeleteRecord } from './edits';
import { getRemainingDays, hasContent } from './retention';

interface DeletedRecord {
  id: string;
  name: string;
  deletedAt: Timestamp;
  remainingDays: number;
}

export type DeletedItem = DeletedRecord &
  (
    | { kind: 'song'; setlistId: string; setlistName: string }
    | { kind: 'setlist'; songCount: number }
  );

function describeRecord({ id, name, updatedAt }: SetlistRecord | Song, now: number): DeletedRecord {
  return { id, name, deletedAt: updatedAt, remainingDays: getRemainingDays(updatedAt, now) };
}

function wasDeletedWithSetlist(document: SetlistDocument, tombstone: Song): boolean {
  return !isVisible(document) && tombstone.updatedAt >= document.record.updatedAt;
}

function listDocumentItems(document: SetlistDocument, now: number): DeletedItem[] {
  const { record } = document;
  const tombstones = document.tombstones.filter(hasContent);
  const songItems = tombstones
    .filter((song) => !wasDeletedWithSetlist(document, song))
    .map((song): DeletedItem => ({
      ...describeRecord(song, now),
      kind: 'song',
      setlistId: record.id,
      setlistName: record.name,
    }));
  if (isVisible(document) || record.name === '') return songItems;
  const songCount = tombstones.length - songItems.length;
  return [...songItems, { ...describeRecord(record, now), kind: 'setlist', songCount }];
}

/** Returns the items that can still be restored, newest first. */
export function listDeletedItems(documents: DocumentMap, now: number): DeletedItem[] {
  return [...documents.values()]
    .flatMap((document) => listDocumentItems(document, now))
    .filter((item) => item.remainingDays > 0)
    .sort((left, right) => compareText(right.deletedAt, left.deletedAt));
}

/**
 * Returns `null` if the item's content has been erased. Songs return to their old positions, and
 * a song of a deleted setlist brings the whole setlist back.
 */
export function restoreDeletedItem(
  document: SetlistDocument,
  item: DeletedItem,
  now: number,
): SetlistDocument | null {
  if (!listDocumentItems(document, now).some(({ id }) => id === item.id)) return null;
  const songs = document.tombstones
    .filter(hasContent)
    .filter((song) => song.id === item.id || wasDeletedWithSetlist(document, song))
    .map((song) => setDeleted(song, false, now));
  return putUnsentSongs(isVisible(document) ? document : undeleteRecord(document, now), songs);
}
