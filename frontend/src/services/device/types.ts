/** `interruption`: a call or another app took the audio. `outputLost`: a device disconnected. */
export type AudioLossReason = 'interruption' | 'outputLost';

export interface AudioSession {
  /** Call before each playback. Rejects when the system refuses audio, as during a call. */
  activate(): Promise<void>;
  /** Call after each playback. */
  deactivate(): void;
  /** Call on each engine heartbeat: Android reports a disconnected output only when polled. */
  checkOutputs(): void;
  subscribe(listener: (reason: AudioLossReason) => void): () => void;
}

export interface Haptics {
  trigger(kind: 'tap' | 'detent' | 'next' | 'beat' | 'downbeat'): void;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface DeviceServices {
  lifecycle: AppLifecycle;
  audioSession: AudioSession;
  haptics: Haptics;
}
