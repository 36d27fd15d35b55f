import { clampBpm } from '@steady-set/core/rhythm/tempo';
import type { Song } from '@steady-set/core/setlist/records';
import { applySongPatch, type SongContent } from '@steady-set/core/setlist/song';
import { NO_CALLS, type SongCalls } from '@steady-set/core/stage/songQueue';
import { createTapRecorder } from '@steady-set/core/stage/tapTempo';
import { isVampBar } from '@steady-set/core/stage/vamp';
import { createStore } from 'zustand';

import type { Services } from '../../services/types';
import type { LibraryStore } from '../library/types';
import type { PlaybackStore } from '../playback/types';
import type { StorageStore } from '../storage/types';
import { appendSong } from './appendSong';
import { connectLibrary } from './connectLibrary';
import { connectPlayback } from './connectPlayback';
import { connectStorage, restoreStage } from './connectStorage';
import {
  createLoadedState,
  getPlaybackRequest,
  getQueueState,
  getTemporaryChanges,
} from './stageState';
import type { CallTiming, StageState, StageStore } from './types';

interface StageDependencies {
  storage: StorageStore;
  library: LibraryStore;
  playback: PlaybackStore;
}

/** No action waits on a timer: pedals and lock-screen buttons call them while timers are paused. */
export function createStageStore(
  { device }: Pick<Services, 'device'>,
  { storage, library, playback }: StageDependencies,
): StageStore {
  const recordTap = createTapRecorder();
  const isPlaying = (): boolean => playback.getState().source === 'stage';

  const stage = createStore<StageState>()((set, get) => {
    function setCalls(calls: SongCalls): void {
      set(getQueueState(library.getState(), calls));
    }

    function loadSong(song: Song, calls: SongCalls): void {
      set({ ...createLoadedState(song), calls });
      if (!calls.current) library.getState().activateSong(song.setlistId, song.id);
      setCalls(calls);
    }

    function stopAndLoadSong(song: Song, calls: SongCalls): void {
      playback.getState().stop();
      loadSong(song, calls);
    }

    function getCallsAfterNext(): SongCalls {
      const { calls, isNextSongCalled } = get();
      return isNextSongCalled ? { ...calls, current: calls.next, next: null } : NO_CALLS;
    }

    function changeWorkingSong(patch: Partial<SongContent>): void {
      set({ workingSong: applySongPatch(get().workingSong, patch) });
    }

    function startPlayback(): void {
      set({ hasPlayedLoadedSong: true });
      playback.getState().play('stage', getPlaybackRequest(get()));
    }

    function queueSegue(): void {
      const { nextSong } = get();
      if (!nextSong) return playback.getState().cancelSegue();
      playback.getState().queueSegue(getPlaybackRequest(createLoadedState(nextSong)), () => {
        loadSong(nextSong, getCallsAfterNext());
        set({ hasPlayedLoadedSong: true });
      });
    }

    function goToNextSong(): void {
      const { nextSong, workingSong } = get();
      if (!nextSong || playback.getState().isSegueQueued) return;
      device.haptics.trigger('next');
      if (isPlaying() && workingSong.segue) queueSegue();
      else stopAndLoadSong(nextSong, getCallsAfterNext());
    }

    function callSong(song: Song, timing: CallTiming): void {
      const { calls, loadedSong, isLoadedSongCalled, hasPlayedLoadedSong } = get();
      const reference = { setlistId: song.setlistId, id: song.id };
      if (timing === 'next') return setCalls({ ...calls, next: reference });
      const returnsToActiveSong = isLoadedSongCalled
        ? calls.returnsToActiveSong
        : !hasPlayedLoadedSong && song.id !== loadedSong?.id;
      stopAndLoadSong(song, { ...calls, current: reference, returnsToActiveSong });
    }

    return {
      ...createLoadedState(null),
      ...getQueueState(library.getState(), NO_CALLS),
      changeWorkingSong,
      goToNextSong,
      queueSegue,
      callSong,

      async load() {
        await restoreStage(stage, { storage, library });
        connectStorage(stage, storage);
      },
      saveToSong() {
        const { loadedSong } = get();
        if (!loadedSong) return { ok: false, error: 'notFound' };
        const changes = getTemporaryChanges(get());
        return library.getState().updateSong(loadedSong.setlistId, loadedSong.id, changes);
      },
      saveAsNewSong: (name, fallbackSetlistName) =>
        appendSong(library, { ...get().workingSong, name }, fallbackSetlistName),
      nudgeBpm(delta) {
        changeWorkingSong({ bpm: clampBpm(get().workingSong.bpm + delta) });
      },
      tapTempo(timestampMs) {
        device.haptics.trigger('tap');
        const bpm = recordTap(timestampMs);
        if (bpm !== null) changeWorkingSong({ bpm });
      },
      togglePlayback() {
        if (isPlaying()) playback.getState().stop();
        else startPlayback();
      },
      selectSong(song) {
        const isSongPlaying = isPlaying() && song.id === get().loadedSong?.id;
        if (!isSongPlaying) stopAndLoadSong(song, NO_CALLS);
      },
      goToPreviousSong() {
        const { previousSong, calls } = get();
        if (playback.getState().isSegueQueued) playback.getState().cancelSegue();
        else if (previousSong) stopAndLoadSong(previousSong, { ...NO_CALLS, next: calls.next });
      },
      exitVampOrGoToNextSong() {
        const { barStatus, exitVamp } = playback.getState();
        if (isPlaying() && isVampBar(barStatus, get().workingSong.sections)) exitVamp();
        else goToNextSong();
      },
      stopOrAdvance() {
        if (isPlaying()) return playback.getState().stop();
        const isEndOfSet = get().loadedSong !== null && get().nextSong === null;
        if (isEndOfSet) return;
        goToNextSong();
        startPlayback();
      },
      cancelNextCall: () => setCalls({ ...get().calls, next: null }),
      setPractice: (practice) => set({ practice }),
    };
  });

  connectLibrary(stage, { library, playback });
  connectPlayback(stage, playback);
  return stage;
}
