import type { SongContent } from '@steady-set/core/setlist/song';

import type { EditResult, LibraryStore } from '../library/types';

/** The new song becomes active only when no setlist was, so a set keeps its position. */
export function appendSong(
  library: LibraryStore,
  song: SongContent,
  fallbackSetlistName: string,
): EditResult<string[]> {
  const state = library.getState();
  if (state.activeSetlistId) return state.addSongs(state.activeSetlistId, [song]);

  const fallbackSetlist = state.setlists.find(({ name }) => name === fallbackSetlistName);
  const result = fallbackSetlist
    ? state.addSongs(fallbackSetlist.id, [song])
    : state.addSetlists([{ name: fallbackSetlistName, songs: [song] }]);
  const addedId = result.ok ? result.value[0] : undefined;
  if (addedId && fallbackSetlist) state.activateSong(fallbackSetlist.id, addedId);
  else if (addedId) state.activateSetlist(addedId);
  return result;
}
