import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import type { Song } from '@steady-set/core/setlist/records';
import {
  DEFAULT_SONG_CONTENT,
  diffSongContent,
  pickSongContent,
  type SongContent,
} from '@steady-set/core/setlist/song';
import { resolveSongQueue, type SongCalls } from '@steady-set/core/stage/songQueue';

import type { PlaybackRequest } from '../../services/audio/types';
import type { LibraryState } from '../library/types';
import type { StageState } from './types';

type LoadedState = Pick<
  StageState,
  'loadedSong' | 'workingSong' | 'practice' | 'hasPlayedLoadedSong'
>;

type QueueState = Pick<
  StageState,
  | 'calls'
  | 'nextSong'
  | 'previousSong'
  | 'hasPreviousSong'
  | 'isLoadedSongCalled'
  | 'isNextSongCalled'
  | 'songNumber'
  | 'songCount'
>;

/** A song loads as it was saved: without temporary changes and with practice off. */
export function createLoadedState(song: Song | null): LoadedState {
  return {
    loadedSong: song,
    workingSong: song ? pickSongContent(song) : DEFAULT_SONG_CONTENT,
    practice: PRACTICE_OFF,
    hasPlayedLoadedSong: false,
  };
}

export function getQueueState(library: LibraryState, calls: SongCalls): QueueState {
  const queue = resolveSongQueue(library, calls);
  return {
    calls,
    nextSong: queue.nextSong,
    previousSong: queue.previousSong,
    hasPreviousSong: queue.previousSong !== null,
    isLoadedSongCalled: queue.isCurrentSongCalled,
    isNextSongCalled: queue.isNextSongCalled,
    songNumber: queue.songNumber,
    songCount: queue.songCount,
  };
}

export function getPlaybackRequest({ workingSong, practice }: LoadedState): PlaybackRequest {
  return { song: workingSong, practice };
}

export function getTemporaryChanges({
  loadedSong,
  workingSong,
}: LoadedState): Partial<SongContent> {
  return diffSongContent(loadedSong ?? DEFAULT_SONG_CONTENT, workingSong);
}

export function selectCanSaveToSong(state: StageState): boolean {
  return state.loadedSong !== null && Object.keys(getTemporaryChanges(state)).length > 0;
}
