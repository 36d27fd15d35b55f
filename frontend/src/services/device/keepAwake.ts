import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logFailure } from './logFailure';
import type { KeepAwake } from './types';

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `steady-set-${++lockCount}`;
      logFailure('activateKeepAwakeAsync', activateKeepAwakeAsync(tag));
      return () => logFailure('deactivateKeepAwake', deactivateKeepAwake(tag));
    },
  };
}
