import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/types';
import { createCollection } from './collection';
import { createKeyGuard } from './keyGuard';
import type { StorageState, StorageStore } from './types';
import { createWriteQueue } from './writeQueue';

/** Each attempt reads the next fallback key. The limit ends the search if every read fails. */
const MAX_READ_ATTEMPTS = 4;

const DISMISSED_KEYS_KEY = 'dismissedKeys';
const dismissedKeysSchema = z.object({ version: z.literal(1), keys: z.array(z.string()) });

/** Returns `null` if `text` is not JSON or does not match `schema`. */
function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createStorageStore({ storage }: Pick<Services, 'storage'>): StorageStore {
  return createStore<StorageState>((set, get) => {
    const queue = createWriteQueue((hasFailedWrite) => {
      if (hasFailedWrite !== get().hasFailedWrite) set({ hasFailedWrite });
    });

    const guard = createKeyGuard((unreadableKeys) => {
      const isFirstReport = get().unreadableKeys.length === 0;
      set({ unreadableKeys });
      if (isFirstReport) void loadDismissedKeys();
    });

    async function loadDismissedKeys(): Promise<void> {
      const stored = await readValue(DISMISSED_KEYS_KEY, dismissedKeysSchema);
      if (stored) set({ dismissedKeys: stored.keys });
    }

    async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
      for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
        const currentKey = guard.getWritableKey(key);
        try {
          const text = await storage.getItem(currentKey);
          return text === null ? null : schema.parse(JSON.parse(text));
        } catch {
          guard.reportUnreadable(currentKey);
        }
      }
      return null;
    }

    function writeValue(key: string, value: unknown): void {
      queue.enqueue(key, () =>
        value === null
          ? storage.removeItem(guard.getWritableKey(key))
          : storage.setItem(guard.getWritableKey(key), JSON.stringify(value)),
      );
    }

    return {
      hasFailedWrite: false,
      unreadableKeys: [],
      dismissedKeys: [],
      readValue,
      writeValue,
      subscribeToValue(key, schema, listener) {
        storage.subscribe((changedKey, text) => {
          if (changedKey === guard.getWritableKey(key))
            listener(text === null ? null : parseValue(text, schema));
        });
      },
      openCollection: (options) => createCollection({ storage, queue, guard }, options),
      flushWrites: queue.flush,
      waitForWrites: queue.waitForSuccess,
      retryWrites: () => void queue.flush(),
      dismissUnreadableKeys() {
        const keys = get().unreadableKeys;
        set({ dismissedKeys: keys });
        writeValue(DISMISSED_KEYS_KEY, { version: 1, keys });
      },
    };
  });
}
