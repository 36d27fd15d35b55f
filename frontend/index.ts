import './global.css';

import { registerRootComponent } from 'expo';
import { uuid } from 'expo-modules-core';

import { createApp } from './src/App';
import { createAccountServices } from './src/services/account/accountServices';
import { createAudioEngine } from './src/services/audio/audioEngine';
import { createAudioOutput } from './src/services/audio/audioOutput';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createFileService } from './src/services/files/fileService';
import { createDeviceStorage } from './src/services/storage/deviceStorage';

const { App } = createApp({
  clock: { now: Date.now },
  createId: () => uuid.v4(),
  storage: createDeviceStorage(),
  audioEngine: createAudioEngine(createAudioOutput()),
  device: createDeviceServices(),
  files: createFileService(),
  account: createAccountServices(process.env.EXPO_PUBLIC_API_URL),
});

registerRootComponent(App);
