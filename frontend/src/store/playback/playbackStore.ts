import { getPulseOffsetSeconds } from '@steady-set/core/timeline/position';
import { getTimelinePosition } from '@steady-set/core/timeline/timeline';
import { createStore } from 'zustand';

import type { Services } from '../../services/types';
import type { SettingsStore } from '../settingsStore';
import { connectBeatTracker } from './connectBeatTracker';
import type { PlaybackState, PlaybackStore, StopReason } from './types';

const STOPPED_STATE = {
  source: null,
  isSegueQueued: false,
  stopReason: null,
  barStatus: null,
  timeline: null,
  visualOffsetSeconds: null,
} satisfies Partial<PlaybackState>;

export function createPlaybackStore(
  services: Pick<Services, 'audioEngine' | 'device'>,
  { settings }: { settings: SettingsStore },
): PlaybackStore {
  const { audioEngine } = services;
  const { audioSession } = services.device;
  let onSegueStart: (() => void) | null = null;

  function stopPlayback(stopReason: StopReason | null): void {
    if (playback.getState().source === null) return;
    onSegueStart = null;
    audioEngine.stop();
    audioSession.deactivate();
    playback.setState({ ...STOPPED_STATE, stopReason });
  }

  function handleSegueStart(): void {
    const onStart = onSegueStart;
    onSegueStart = null;
    playback.setState({ isSegueQueued: false });
    onStart?.();
  }

  // Each action calls the engine before `set`, so that no subscriber or render delays the sound.
  const playback = createStore<PlaybackState>((set, get) => ({
    ...STOPPED_STATE,
    isMuted: false,

    prepare: (request) => audioEngine.prepare(request),

    play(source, request) {
      onSegueStart = null;
      audioEngine.start(request, audioSession.activate());
      set({ source, isSegueQueued: false, stopReason: null, barStatus: null });
    },

    update(source, request) {
      if (get().source === source) audioEngine.update(request);
    },

    stop: () => stopPlayback(null),

    queueSegue(request, onStart) {
      if (get().source === null) return;
      onSegueStart = onStart;
      audioEngine.queueSegue(request);
      set({ isSegueQueued: true });
    },

    cancelSegue() {
      if (!get().isSegueQueued) return;
      onSegueStart = null;
      audioEngine.queueSegue(null);
      set({ isSegueQueued: false });
    },

    restartBar: () => audioEngine.restartBar(),
    exitVamp: () => audioEngine.exitVamp(),
    toggleMute: () => set({ isMuted: !get().isMuted }),
    clearStopReason: () => set({ stopReason: null }),

    getBeatOffsetMs(timestampMs) {
      const { timeline, visualOffsetSeconds } = get();
      if (!timeline || visualOffsetSeconds === null) return null;
      const { visualDelayMs } = settings.getState().settings;
      const time = (timestampMs + visualDelayMs) / 1000 + visualOffsetSeconds;
      const position = getTimelinePosition(timeline, time);
      return position && getPulseOffsetSeconds(position) * 1000;
    },
  }));

  // An editor has no mute control, so its preview is always audible.
  playback.subscribe((state, previousState) => {
    if (state.isMuted === previousState.isMuted && state.source === previousState.source) return;
    audioEngine.setMuted(state.isMuted && state.source !== 'preview');
  });
  settings.subscribe((state) => audioEngine.setChannelRouting(state.settings.channelRouting));
  audioSession.subscribe(stopPlayback);
  audioEngine.subscribe(({ type }) => {
    if (type === 'heartbeat') audioSession.checkOutputs();
    else if (type === 'segueStarted') handleSegueStart();
    else if (type === 'ended') stopPlayback(null);
    else if (type === 'failed') stopPlayback('audioUnavailable');
  });
  connectBeatTracker(playback, settings, services);
  return playback;
}
