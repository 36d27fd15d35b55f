import type { AccountServices } from './account/types';
import type { AudioEngine } from './audio/types';
import type { DeviceServices } from './device/types';
import type { FileService } from './files/types';
import type { KeyValueStorage } from './storage/types';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** Everything outside the app. The entry point passes real services and tests pass fakes. */
export interface Services {
  clock: Clock;
  createId: () => string;
  storage: KeyValueStorage;
  audioEngine: AudioEngine;
  device: DeviceServices;
  files: FileService;
  account: AccountServices;
}
