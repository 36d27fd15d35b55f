import { getBackoffMs } from '../backoff';

const RETRY_DELAY_RANGE_MS = { min: 1000, max: 30_000 } as const;

type Write = () => Promise<void>;

export interface WriteQueue {
  /** Replaces a write for the same `key` that has not started or has failed. */
  enqueue(key: string, write: Write): void;
  /** Retries failed writes, then resolves to whether every write has succeeded. */
  flush(): Promise<boolean>;
  waitForSuccess(): Promise<void>;
}

/**
 * Runs writes one at a time, in order. A failed write does not block those after it, because
 * one of them can free the space that it needs.
 */
export function createWriteQueue(onSettled: (hasFailedWrite: boolean) => void): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  const failedWrites = new Map<string, Write>();
  const successListeners: (() => void)[] = [];
  let activeDrain: Promise<boolean> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWrite(key: string, write: Write): Promise<void> {
    try {
      await write();
      failedWrites.delete(key);
    } catch {
      failedWrites.set(key, write);
    }
  }

  async function drainQueue(): Promise<boolean> {
    clearTimeout(retryTimer);
    for (const [key, write] of [...failedWrites]) {
      if (!pendingWrites.has(key)) await runWrite(key, write);
    }
    // A Map iterator also visits the entries that are added while the loop awaits.
    for (const [key, write] of pendingWrites) {
      pendingWrites.delete(key);
      await runWrite(key, write);
    }
    activeDrain = null;

    const hasFailedWrite = failedWrites.size > 0;
    failureCount = hasFailedWrite ? failureCount + 1 : 0;
    if (hasFailedWrite)
      retryTimer = setTimeout(flush, getBackoffMs(failureCount, RETRY_DELAY_RANGE_MS));
    else successListeners.splice(0).forEach((listener) => listener());
    onSettled(hasFailedWrite);
    return !hasFailedWrite;
  }

  function flush(): Promise<boolean> {
    // A microtask, not a timer: a page can reload, and a phone can suspend, before a timer fires.
    activeDrain ??= Promise.resolve().then(drainQueue);
    return activeDrain;
  }

  return {
    enqueue(key, write) {
      pendingWrites.set(key, write);
      void flush();
    },
    flush,
    waitForSuccess() {
      void flush();
      return new Promise((resolve) => successListeners.push(resolve));
    },
  };
}
