import { asyncStorage } from './asyncStorage';
import type { KeyValueStorage } from './types';

/** In a browser AsyncStorage uses localStorage, which limits only the total size. */
export function createDeviceStorage(): KeyValueStorage {
  return {
    ...asyncStorage,
    subscribe(listener) {
      window.addEventListener('storage', ({ key, newValue, storageArea }) => {
        if (key !== null && storageArea === window.localStorage) listener(key, newValue);
      });
    },
  };
}
