import './global.css';
// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { v4 as createUuid } from 'uuid';

import { createApp } from './src/App';
import { createAccountServices } from './src/services/account/accountServices';
import { createAudioEngine } from './src/services/audio/audioEngine';
import { createAudioOutput } from './src/services/audio/audioOutput';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createFileService } from './src/services/files/fileService';
import { createDeviceStorage } from './src/services/storage/deviceStorage';

const { App } = createApp({
  clock: { now: Date.now },
  createId: () => createUuid(),
  storage: createDeviceStorage(),
  audioEngine: createAudioEngine(createAudioOutput()),
  device: createDeviceServices(),
  files: createFileService(),
  account: createAccountServices(process.env.EXPO_PUBLIC_API_URL),
});

registerRootComponent(App);
