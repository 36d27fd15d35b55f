import { clampToRange } from '../clamp';
import type { Song, Timestamp } from '../setlist/records';
import { TOMBSTONE_RETENTION_MS } from '../sync/limits';
import { eraseSongContent } from '../sync/merge';
import { createNextTimestamp, formatTimestamp } from '../sync/timestamp';
import { encodeSongContent } from './contentCodec';
import {
  isVisible,
  putSongs,
  putUnsentRecord,
  putUnsentSongs,
  type SetlistDocument,
} from './document';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getRemainingDays(since: Timestamp, now: number): number {
  const remainingMs = Date.parse(since) + TOMBSTONE_RETENTION_MS - now;
  return Math.ceil(clampToRange(remainingMs, { min: 0, max: TOMBSTONE_RETENTION_MS }) / DAY_MS);
}

/** False for an erased tombstone. */
export function hasContent(song: Song): boolean {
  return song.name !== '' || Object.keys(encodeSongContent(song)).length > 0;
}

function eraseExpiredTombstones(document: SetlistDocument, cutoff: Timestamp): SetlistDocument {
  const expired = document.tombstones.filter(
    (song) => song.updatedAt <= cutoff && hasContent(song),
  );
  return putSongs(document, expired.map(eraseSongContent));
}

/** No other device has a copy of an ownerless song, so not even its id has to be kept. */
function dropOwnerlessTombstones(document: SetlistDocument, cutoff: Timestamp): SetlistDocument {
  const expired = document.tombstones.filter((song) => song.updatedAt <= cutoff);
  if (expired.length === 0) return document;
  const expiredIds = new Set(expired.map((song) => song.id));
  return {
    ...document,
    tombstones: document.tombstones.filter((song) => !expiredIds.has(song.id)),
    unsentSongIds: new Set([...document.unsentSongIds].filter((id) => !expiredIds.has(id))),
  };
}

function eraseExpiredName(document: SetlistDocument, cutoff: Timestamp): SetlistDocument {
  const { record, tombstones } = document;
  const isNameNeeded =
    isVisible(document) || record.updatedAt > cutoff || tombstones.some(hasContent);
  if (isNameNeeded || record.name === '') return document;
  return { ...document, record: { ...record, name: '' } };
}

function dropExpiredVersions(document: SetlistDocument, cutoff: Timestamp): SetlistDocument {
  const replacedVersions = document.replacedVersions.filter(
    ({ replacedAt }) => replacedAt > cutoff,
  );
  const isUnchanged = replacedVersions.length === document.replacedVersions.length;
  return isUnchanged ? document : { ...document, replacedVersions };
}

/** Erases what was deleted or replaced 30 days ago. Returns `document` itself if nothing was. */
export function applyRetention(document: SetlistDocument, now: number): SetlistDocument {
  const cutoff = formatTimestamp(now - TOMBSTONE_RETENTION_MS);
  const withoutSongs =
    document.ownerId === null
      ? dropOwnerlessTombstones(document, cutoff)
      : eraseExpiredTombstones(document, cutoff);
  return dropExpiredVersions(eraseExpiredName(withoutSongs, cutoff), cutoff);
}

/** True if nothing in `document` can be shown, restored or needed by a sync. */
export function isObsolete(document: SetlistDocument): boolean {
  const { ownerId, record, tombstones } = document;
  return (
    ownerId === null && !isVisible(document) && record.name === '' && !tombstones.some(hasContent)
  );
}

/**
 * Erases deleted content ahead of its expiry. Timestamps advance by 1 ms only: the erasure
 * replaces other copies of the tombstone, but not a later restore on another device.
 */
export function eraseDeletedContent(document: SetlistDocument): SetlistDocument {
  const erasedSongs = document.tombstones.filter(hasContent).map((song) => ({
    ...eraseSongContent(song),
    updatedAt: createNextTimestamp(0, song.updatedAt),
  }));
  const keepsName = isVisible(document) || document.record.name === '';
  if (erasedSongs.length === 0 && keepsName) return document;

  const liveIds = new Set(document.songs.map((song) => song.id));
  const erased = {
    ...putUnsentSongs(document, erasedSongs),
    replacedVersions: document.replacedVersions.filter(({ song }) => liveIds.has(song.id)),
  };
  const updatedAt = createNextTimestamp(0, document.record.updatedAt);
  return keepsName ? erased : putUnsentRecord(erased, { name: '', updatedAt });
}
