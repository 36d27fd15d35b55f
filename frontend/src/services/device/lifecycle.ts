import { AppState } from 'react-native';

import type { AppLifecycle } from './types';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports `inactive` while the app is still visible, as under Control Center.
        if (state === 'active' || state === 'background') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
