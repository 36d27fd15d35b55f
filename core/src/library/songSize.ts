import type { SongContent } from '../setlist/song';
import { encodeSongContent } from './contentCodec';

/** An upper bound for a stored song's UUID, position, timestamps and punctuation. */
const SONG_METADATA_BYTES = 110;

const textEncoder = new TextEncoder();
const byteCounts = new WeakMap<SongContent, number>();

export function getStoredByteCount(song: SongContent): number {
  const byteCount =
    byteCounts.get(song) ??
    SONG_METADATA_BYTES + textEncoder.encode(JSON.stringify(encodeSongContent(song))).length;
  byteCounts.set(song, byteCount);
  return byteCount;
}
