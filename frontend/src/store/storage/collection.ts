import type { KeyValueStorage } from '../../services/storage/types';
import type { KeyGuard } from './keyGuard';
import type { Collection, CollectionOptions } from './types';
import type { WriteQueue } from './writeQueue';

interface CollectionDependencies {
  storage: KeyValueStorage;
  queue: WriteQueue;
  guard: KeyGuard;
}

export function createCollection<Item>(
  { storage, queue, guard }: CollectionDependencies,
  { keyPrefix, getId, decode, encode, onExternalItem }: CollectionOptions<Item>,
): Collection<Item> {
  /** The text that this instance last read from or wrote to each key. */
  const knownTexts = new Map<string, string | null>();

  const getKey = (id: string): string => guard.getWritableKey(keyPrefix + encodeURIComponent(id));

  function decodeText(key: string, text: string): Item | null {
    try {
      const item = decode(text);
      knownTexts.set(key, text);
      return item;
    } catch {
      guard.reportUnreadable(key);
      return null;
    }
  }

  function receiveExternalText(key: string, text: string | null): void {
    const item = text === null || text === knownTexts.get(key) ? null : decodeText(key, text);
    if (item) onExternalItem(item);
  }

  async function writeItem(id: string): Promise<void> {
    // A suspended tab misses storage events, so the key is checked before every write.
    const key = getKey(id);
    const storedText = await storage.getItem(key);
    receiveExternalText(key, storedText);
    if (getKey(id) !== key) return writeItem(id);

    const text = encode(id);
    if (text === storedText) return;
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    knownTexts.set(key, text);
  }

  async function listKeys(): Promise<string[]> {
    try {
      return (await storage.getKeys()).filter((key) => key.startsWith(keyPrefix));
    } catch {
      guard.reportUnreadable(keyPrefix);
      return [];
    }
  }

  async function readEntry(key: string): Promise<{ key: string; item: Item } | null> {
    try {
      const text = await storage.getItem(key);
      const item = text === null ? null : decodeText(key, text);
      return item ? { key, item } : null;
    } catch {
      guard.reportUnreadable(key);
      return null;
    }
  }

  /** Moves an item out of its fallback key once its own key is readable again. */
  async function moveItem(id: string, fallbackKey: string): Promise<void> {
    await writeItem(id);
    if (getKey(id) !== fallbackKey) await storage.removeItem(fallbackKey);
  }

  return {
    async load(onLoad) {
      storage.subscribe((key, text) => {
        if (key.startsWith(keyPrefix)) receiveExternalText(key, text);
      });
      const results = await Promise.all((await listKeys()).map(readEntry));
      const entries = results.filter((entry) => entry !== null);
      onLoad(entries.map(({ item }) => item));
      for (const { key, item } of entries) {
        if (key !== getKey(getId(item))) queue.enqueue(key, () => moveItem(getId(item), key));
      }
    },
    save: (id) => queue.enqueue(getKey(id), () => writeItem(id)),
    getStoredItem(id) {
      const text = knownTexts.get(getKey(id));
      return text ? decode(text) : null;
    },
  };
}
