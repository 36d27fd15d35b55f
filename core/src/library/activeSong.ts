import { getAllSongs, sortSongs, type SetlistDocument } from './document';

/**
 * Returns `songId` if that song is live. Otherwise returns the song that followed it, or the
 * last song if none did. An unknown `songId` gives the first song.
 */
export function resolveActiveSongId(
  document: SetlistDocument,
  songId: string | null,
  previousDocument: SetlistDocument = document,
): string | null {
  const { songs } = document;
  if (songs.some((song) => song.id === songId)) return songId;

  const previousOrder = sortSongs(getAllSongs(previousDocument));
  const previousIndex = previousOrder.findIndex((song) => song.id === songId);
  if (previousIndex === -1) return songs[0]?.id ?? null;

  const liveIds = new Set(songs.map((song) => song.id));
  const followingSong = previousOrder.slice(previousIndex).find((song) => liveIds.has(song.id));
  return (followingSong ?? songs.at(-1))?.id ?? null;
}
