import type { KeyEvent } from '@steady-set/core/settings/keyDebouncer';
import type { Language } from '@steady-set/core/settings/language';
import type { ComponentType } from 'react';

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

export interface NowPlayingInfo {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  hasNextSong: boolean;
  hasPreviousSong: boolean;
}

export type RemoteCommand = 'play' | 'stop' | 'next' | 'previous' | 'dismiss';

/** The system's media controls: the lock screen, the notification and headset buttons. */
export interface NowPlaying {
  show(info: NowPlayingInfo): void;
  hide(): void;
  subscribe(listener: (command: RemoteCommand) => void): () => void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Locks can overlap. */
  acquireLock(): () => void;
}

export interface SystemLocale {
  /** ISO 639 codes, in the user's order of preference. */
  getLanguageCodes(): (string | null)[];
  /** Browsers only: sets the language in which screen readers speak the page. */
  setDocumentLanguage?(language: Language): void;
}

/** Returns true if it handled `event`; a browser then skips the key's default action. */
export type KeyHandler = (event: KeyEvent) => boolean;

/** Keyboards and page-turner pedals. Text entry and shortcuts with a modifier are left out. */
export interface HardwareKeys {
  /** Render it once, at the root of the app. */
  Listener: ComponentType;
  /** Replaces the current handler, until the returned function is called. */
  setHandler(handler: KeyHandler): () => void;
  /** Phones only: gives up the key focus, and takes it back when the returned function is called. */
  suspend?(): () => void;
}

export interface DeviceServices {
  lifecycle: AppLifecycle;
  audioSession: AudioSession;
  haptics: Haptics;
  nowPlaying: NowPlaying;
  keepAwake: KeepAwake;
  locale: SystemLocale;
  keys: HardwareKeys;
}
