import { createFakeAccountServices } from './account';
import { createFakeAudioEngine } from './audioEngine';
import { createFakeClock, createIdGenerator } from './clock';
import { createFakeDeviceServices } from './device';
import { createFakeFileService } from './files';
import { createFakeStorage } from './storage';

export function createFakeServices(overrides = {}) {
  return {
    clock: createFakeClock(),
    createId: createIdGenerator(),
    storage: createFakeStorage(),
    audioEngine: createFakeAudioEngine(),
    device: createFakeDeviceServices(),
    files: createFakeFileService(),
    account: createFakeAccountServices(),
    ...overrides,
  };
}
