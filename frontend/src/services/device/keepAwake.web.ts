import type { KeepAwake } from './types';

/** Resolves to `null` when the browser refuses: a hidden page, plain HTTP or battery saving. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  // The request is slow enough to delay the frame that shows Play as pressed.
  await new Promise((resolve) => setTimeout(resolve));
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function createKeepAwake(): KeepAwake {
  return {
    acquireLock() {
      let request = requestWakeLock();

      // The browser releases the lock whenever the page is hidden.
      function renewLock(): void {
        if (document.visibilityState === 'visible') request = requestWakeLock();
      }

      document.addEventListener('visibilitychange', renewLock);
      return () => {
        document.removeEventListener('visibilitychange', renewLock);
        void request.then((sentinel) => sentinel?.release());
      };
    },
  };
}
