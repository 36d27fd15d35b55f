import { findSong } from '@steady-set/core/setlist/lookup';
import { applySongPatch, diffSongContent } from '@steady-set/core/setlist/song';
import { NO_CALLS, resolveSongQueue } from '@steady-set/core/stage/songQueue';

import type { LibraryState, LibraryStore } from '../library/types';
import type { PlaybackStore } from '../playback/types';
import { createLoadedState, getQueueState } from './stageState';
import type { StageStore } from './types';

/** Keeps Stage on the library's current song. A synchronized change waits until playback stops. */
export function connectLibrary(
  stage: StageStore,
  { library, playback }: { library: LibraryStore; playback: PlaybackStore },
): void {
  function refreshLoadedSong(): void {
    const { loadedSong, workingSong, calls } = stage.getState();
    const { currentSong } = resolveSongQueue(library.getState(), calls);
    if (currentSong === loadedSong) return;
    if (currentSong && currentSong.id === loadedSong?.id) {
      const savedChanges = diffSongContent(loadedSong, currentSong);
      stage.setState({
        loadedSong: currentSong,
        workingSong: applySongPatch(workingSong, savedChanges),
      });
    } else {
      stage.setState(createLoadedState(currentSong));
    }
  }

  function refreshQueue(): void {
    const { setlists } = library.getState();
    const { loadedSong, nextSong, calls } = stage.getState();
    // Once sync deletes the playing song, the active song is its successor: Next must not skip it.
    const isLoadedSongDeleted = loadedSong !== null && findSong(setlists, loadedSong) === null;
    if (isLoadedSongDeleted) stage.setState({ nextSong: findSong(setlists, nextSong) });
    else stage.setState(getQueueState(library.getState(), calls));
  }

  /** Applies this edit alone, since the saved song may also hold changes from an earlier sync. */
  function applyUserEditWhilePlaying(state: LibraryState, previousState: LibraryState): void {
    const { loadedSong, workingSong, calls } = stage.getState();
    const songAfter = resolveSongQueue(state, calls).currentSong;
    const songBefore = resolveSongQueue(previousState, calls).currentSong;
    if (songAfter === songBefore) return;
    if (songAfter?.id !== songBefore?.id) {
      if (songAfter?.id !== loadedSong?.id) playback.getState().stop();
    } else if (songBefore && songAfter && songAfter.id === loadedSong?.id) {
      const savedChanges = diffSongContent(songBefore, songAfter);
      stage.setState({
        loadedSong: applySongPatch(loadedSong, savedChanges),
        workingSong: applySongPatch(workingSong, savedChanges),
      });
    }
  }

  library.subscribe((state, previousState) => {
    const isExternalChange =
      state.setlists !== previousState.setlists && state.changeOrigin === 'external';
    if (!isExternalChange && state.activeSetlistId !== previousState.activeSetlistId) {
      stage.setState({ calls: NO_CALLS });
      if (playback.getState().source === 'stage') playback.getState().stop();
    }
    if (playback.getState().source !== 'stage') refreshLoadedSong();
    else if (!isExternalChange) applyUserEditWhilePlaying(state, previousState);
    refreshQueue();
  });

  playback.subscribe((state, previousState) => {
    if (previousState.source !== 'stage' || state.source === 'stage') return;
    refreshLoadedSong();
    refreshQueue();
  });
}
