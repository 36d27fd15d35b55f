import type { PlaybackStore } from '../playback/types';
import { getPlaybackRequest } from './stageState';
import type { StageStore } from './types';

/** Makes each change audible while playing, and keeps the first bar prepared while stopped. */
export function connectPlayback(stage: StageStore, playback: PlaybackStore): void {
  stage.subscribe((state, previousState) => {
    const { source, isSegueQueued, prepare, update } = playback.getState();
    const hasRequestChanged =
      state.workingSong !== previousState.workingSong || state.practice !== previousState.practice;
    if (source === null && hasRequestChanged) prepare(getPlaybackRequest(state));

    // Only a segue changes the song while playing, and the engine has already started that song.
    if (source !== 'stage' || state.loadedSong?.id !== previousState.loadedSong?.id) return;
    if (hasRequestChanged) update('stage', getPlaybackRequest(state));
    if (isSegueQueued && state.nextSong !== previousState.nextSong) state.queueSegue();
  });

  playback.subscribe((state, previousState) => {
    const hasStopped = state.source === null && previousState.source !== null;
    if (hasStopped) state.prepare(getPlaybackRequest(stage.getState()));
  });
}
