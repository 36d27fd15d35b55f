import type { SongContent } from '../setlist/song';
import { encodeSongContent, type StoredFields } from './contentCodec';

/** An upper bound for a stored song's UUID, position, timestamps and punctuation. */
const SONG_METADATA_BYTES = 110;

const textEncoder = new TextEncoder();
const byteCounts = new WeakMap<StoredFields, number>();

export function getStoredByteCount(song: SongContent): number {
  const stored = encodeSongContent(song);
  const byteCount =
    byteCounts.get(stored) ??
    SONG_METADATA_BYTES + textEncoder.encode(JSON.stringify(stored)).length;
  byteCounts.set(stored, byteCount);
  return byteCount;
}
