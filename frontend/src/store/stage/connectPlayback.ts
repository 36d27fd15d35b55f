import type { PlaybackStore } from '../playback/types';
import { getPlaybackRequest } from './stageState';
import type { StageStore } from './types';

// Lets a new song paint before its audio is rendered, and skips the values that the dial passes.
const PREPARE_DELAY_MS = 50;

/** Makes each change audible while playing, and prepares the first bar while stopped. */
export function connectPlayback(stage: StageStore, playback: PlaybackStore): void {
  let prepareTimer: ReturnType<typeof setTimeout> | undefined;

  // Preparation only shortens the next start, so a paused timer does no harm.
  function schedulePrepare(): void {
    clearTimeout(prepareTimer);
    prepareTimer = setTimeout(() => {
      const { source, prepare } = playback.getState();
      if (source === null) prepare(getPlaybackRequest(stage.getState()));
    }, PREPARE_DELAY_MS);
  }

  stage.subscribe((state, previousState) => {
    const { source, isSegueQueued, update } = playback.getState();
    const hasRequestChanged =
      state.workingSong !== previousState.workingSong || state.practice !== previousState.practice;

    if (source !== 'stage') {
      if (hasRequestChanged) schedulePrepare();
      return;
    }
    // Only a segue changes the song while playing, and the engine has already started that song.
    if (state.loadedSong?.id !== previousState.loadedSong?.id) return;
    if (hasRequestChanged) update('stage', getPlaybackRequest(state));
    if (isSegueQueued && state.nextSong !== previousState.nextSong) state.queueSegue();
  });

  playback.subscribe((state, previousState) => {
    if (state.source === null && previousState.source !== null) schedulePrepare();
  });
}
