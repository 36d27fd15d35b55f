import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

export const asyncStorage: Omit<KeyValueStorage, 'subscribe'> = {
  getKeys: () => AsyncStorage.getAllKeys(),
  // Not multiGet: on Android, one unreadable row fails the whole batch.
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
