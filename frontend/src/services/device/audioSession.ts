import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { startOutputMonitor, type OutputMonitor } from './outputMonitor';
import type { AudioLossReason, AudioSession } from './types';

type PlatformSession = Omit<AudioSession, 'subscribe'>;

/** Implemented in `modules/android-audio`. */
interface CallStateModule {
  isInCall(): boolean;
}

function createIosSession(onOutputLost: () => void): PlatformSession {
  // The playback category sounds with the silent switch on and with the screen locked.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  // Unless interruptions are observed, the library restarts its engine when one ends.
  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') onOutputLost();
  });

  return {
    activate: () => AudioManager.setAudioSessionActivity(true),
    deactivate() {
      // The session stays active: releasing it lets a paused music app resume between songs.
    },
    checkOutputs() {
      // routeChange reports a lost output.
    },
  };
}

function createAndroidSession(onOutputLost: () => void): PlatformSession {
  const callState = requireNativeModule<CallStateModule>('CallState');
  let outputMonitor: OutputMonitor | null = null;

  return {
    async activate() {
      // Android refuses audio focus during a call, but the library drops that result.
      if (callState.isInCall()) throw new Error('Audio focus is unavailable during a call');
      // On Android this call requests audio focus, and `false` abandons it.
      AudioManager.observeAudioInterruptions('gain');
      outputMonitor ??= startOutputMonitor(onOutputLost);
    },
    deactivate() {
      AudioManager.observeAudioInterruptions(false);
      outputMonitor?.stop();
      outputMonitor = null;
    },
    checkOutputs: () => outputMonitor?.pollOutputs(),
  };
}

export function createAudioSession(): AudioSession {
  const listeners = new Set<(reason: AudioLossReason) => void>();

  function emitLoss(reason: AudioLossReason): void {
    listeners.forEach((listener) => listener(reason));
  }

  // `ended` is ignored, so playback never resumes. A chime emits `duck`, which has no listener.
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') emitLoss('interruption');
  });

  const createPlatformSession = Platform.OS === 'ios' ? createIosSession : createAndroidSession;
  return {
    ...createPlatformSession(() => emitLoss('outputLost')),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
