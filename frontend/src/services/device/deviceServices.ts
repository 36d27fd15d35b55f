import { createAudioSession } from './audioSession';
import { createHaptics } from './haptics';
import { createHardwareKeys } from './hardwareKeys';
import { createKeepAwake } from './keepAwake';
import { createAppLifecycle } from './lifecycle';
import { createNowPlaying } from './nowPlaying';
import { createSystemLocale } from './systemLocale';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
  return {
    lifecycle: createAppLifecycle(),
    audioSession: createAudioSession(),
    haptics: createHaptics(),
    nowPlaying: createNowPlaying(),
    keepAwake: createKeepAwake(),
    locale: createSystemLocale(),
    keys: createHardwareKeys(),
  };
}
