import type { AudioSession } from './types';

declare global {
  interface Navigator {
    /** The Audio Session API, which only Safari implements. */
    audioSession?: { type: string };
  }
}

/**
 * Browsers list outputs only with microphone permission, so a lost output is not detected. An
 * interruption suspends the AudioContext, which the engine reports.
 */
export function createAudioSession(): AudioSession {
  // With the default type, an iPhone's silent switch mutes Web Audio.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';

  return {
    activate: () => Promise.resolve(),
    deactivate: () => undefined,
    checkOutputs: () => undefined,
    subscribe: () => () => undefined,
  };
}
