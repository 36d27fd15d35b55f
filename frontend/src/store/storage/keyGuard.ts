const FALLBACK_SUFFIX = '#';

/** Tracks unreadable keys, so that nothing overwrites them. */
export interface KeyGuard {
  reportUnreadable(key: string): void;
  /** Returns `key`, or the fallback key that takes its writes if it is unreadable. */
  getWritableKey(key: string): string;
}

export function createKeyGuard(onChange: (unreadableKeys: string[]) => void): KeyGuard {
  const unreadableKeys = new Set<string>();

  function getWritableKey(key: string): string {
    return unreadableKeys.has(key) ? getWritableKey(key + FALLBACK_SUFFIX) : key;
  }

  return {
    reportUnreadable(key) {
      unreadableKeys.add(key);
      onChange([...unreadableKeys]);
    },
    getWritableKey,
  };
}
