import { joinSummary } from '@steady-set/core/text/summary';
import isEqual from 'fast-deep-equal';
import type { i18n as I18n } from 'i18next';

import type { DeviceServices, NowPlayingInfo, RemoteCommand } from '../../services/device/types';
import type { Stores } from '../createStores';

/** Turning the dial changes the tempo faster than Android accepts notification updates. */
const EDIT_DEBOUNCE_MS = 300;

function getNowPlayingInfo({ stage, playback }: Stores, i18n: I18n): NowPlayingInfo {
  const { workingSong, loadedSong, nextSong, hasPreviousSong } = stage.getState();
  const tempoText = workingSong.tempoNotSet
    ? i18n.t('common.tempoNotSet')
    : `${workingSong.bpm} BPM`;
  return {
    title: loadedSong?.name ?? i18n.t('stage.metronome'),
    subtitle: joinSummary([tempoText, workingSong.signature]),
    isPlaying: playback.getState().source === 'stage',
    hasNextSong: nextSong !== null,
    hasPreviousSong,
  };
}

/**
 * The media controls appear at the first Play and stay after Stop, so that the next song can be
 * started from the lock screen. Returns a function that hides them.
 */
export function connectNowPlaying(device: DeviceServices, stores: Stores, i18n: I18n): () => void {
  const { stage, playback } = stores;
  let shownInfo: NowPlayingInfo | null = null;
  let editTimeout: ReturnType<typeof setTimeout> | undefined;

  function updateControls(): void {
    clearTimeout(editTimeout);
    if (!shownInfo && playback.getState().source !== 'stage') return;
    const info = getNowPlayingInfo(stores, i18n);
    if (isEqual(info, shownInfo)) return;
    shownInfo = info;
    device.nowPlaying.show(info);
  }

  function hideControls(): void {
    // Hiding ends Android's foreground service, which a playing song needs.
    if (playback.getState().source === 'stage') return;
    clearTimeout(editTimeout);
    shownInfo = null;
    device.nowPlaying.hide();
  }

  const commandHandlers: Record<RemoteCommand, () => void> = {
    play() {
      if (playback.getState().source !== 'stage') stage.getState().togglePlayback();
    },
    stop: () => playback.getState().stop(),
    next: () => stage.getState().exitVampOrGoToNextSong(),
    previous: () => stage.getState().goToPreviousSong(),
    dismiss: hideControls,
  };

  device.nowPlaying.subscribe((command) => commandHandlers[command]());
  playback.subscribe(updateControls);
  i18n.on('languageChanged', updateControls);

  stage.subscribe((state, previousState) => {
    if (
      state.loadedSong !== previousState.loadedSong ||
      state.nextSong !== previousState.nextSong
    ) {
      updateControls();
    } else if (shownInfo) {
      clearTimeout(editTimeout);
      editTimeout = setTimeout(updateControls, EDIT_DEBOUNCE_MS);
    }
  });

  device.lifecycle.subscribe((isForeground) => {
    // A preview has no media controls, so it could not be stopped from outside the app.
    if (!isForeground && playback.getState().source === 'preview') playback.getState().stop();
    // Android pauses timers in the background, editTimeout included.
    updateControls();
  });

  return hideControls;
}
