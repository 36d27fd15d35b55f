import { createStore } from 'zustand';

import type { Services } from '../../services/types';
import type { SettingsStore } from '../settingsStore';
import type { PlaybackState, PlaybackStore, StopReason } from './types';

export function createPlaybackStore(
  { audioEngine, device }: Pick<Services, 'audioEngine' | 'device'>,
  { settings }: { settings: SettingsStore },
): PlaybackStore {
  let onSegueStart: (() => void) | null = null;

  function stopPlayback(stopReason: StopReason | null): void {
    if (store.getState().source === null) return;
    onSegueStart = null;
    audioEngine.stop();
    device.audioSession.deactivate();
    store.setState({ source: null, isSegueQueued: false, barStatus: null, stopReason });
  }

  const store = createStore<PlaybackState>((set, get) => ({
    source: null,
    isMuted: false,
    isSegueQueued: false,
    stopReason: null,
    barStatus: null,
    prepare: (request) => audioEngine.prepare(request),
    play(source, request) {
      device.audioSession.activate().catch(() => stopPlayback('audioUnavailable'));
      audioEngine.start(request);
      set({ source, isSegueQueued: false, stopReason: null });
    },
    update(source, request) {
      if (get().source === source) audioEngine.update(request);
    },
    stop: () => stopPlayback(null),
    queueSegue(request, onStart) {
      onSegueStart = onStart;
      audioEngine.queueSegue(request);
      set({ isSegueQueued: true });
    },
    cancelSegue() {
      audioEngine.queueSegue(null);
      set({ isSegueQueued: false });
    },
    restartBar: () => audioEngine.restartBar(),
    exitVamp: () => audioEngine.exitVamp(),
    toggleMute() {
      audioEngine.setMuted(!get().isMuted);
      set({ isMuted: !get().isMuted });
    },
    clearStopReason: () => set({ stopReason: null }),
    getBeatOffsetMs: () => null,
  }));

  device.audioSession.subscribe(stopPlayback);
  settings.subscribe((state) => audioEngine.setChannelRouting(state.settings.channelRouting));
  audioEngine.subscribe((event) => {
    if (event.type === 'ended') stopPlayback(null);
    if (event.type === 'failed') stopPlayback('audioUnavailable');
    if (event.type === 'heartbeat') device.audioSession.checkOutputs();
    if (event.type === 'segueStarted') {
      store.setState({ isSegueQueued: false });
      onSegueStart?.();
    }
  });
  return store;
}
