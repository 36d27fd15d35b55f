/** Android's cursor window: a longer row can be written but not read. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

/**
 * In-memory storage. `items` holds the stored text and `writtenKeys` logs the writes. Set fields
 * of `faults` to make it fail, and call `openTab` for a second instance on the same items.
 */
export function createFakeStorage(items = new Map(), subscriptions = []) {
  const writtenKeys = [];
  const faults = {
    failsWrites: false,
    failsReads: false,
    /** The maximum total length of all values. */
    quota: Infinity,
    /** Writes fail once this many more have succeeded, as when the process is killed. */
    remainingWriteCount: Infinity,
  };

  function checkRead() {
    if (faults.failsReads) throw new Error('Read failed');
  }

  function exceedsQuota(key, text) {
    const growth = (text?.length ?? 0) - (items.get(key)?.length ?? 0);
    if (growth <= 0 || faults.quota === Infinity) return false;
    return [...items.values()].reduce((total, item) => total + item.length, growth) > faults.quota;
  }

  async function writeItem(key, text) {
    if (faults.failsWrites || faults.remainingWriteCount <= 0) throw new Error('Write failed');
    if (exceedsQuota(key, text)) throw new Error('Quota exceeded');
    faults.remainingWriteCount -= 1;
    writtenKeys.push(key);
    if (text === null) items.delete(key);
    else items.set(key, text);
    for (const { owner, listener } of subscriptions) {
      if (owner !== storage) void Promise.resolve().then(() => listener(key, text));
    }
  }

  const storage = {
    items,
    writtenKeys,
    faults,
    openTab: () => createFakeStorage(items, subscriptions),
    async getKeys() {
      checkRead();
      return [...items.keys()];
    },
    async getItem(key) {
      checkRead();
      const text = items.get(key) ?? null;
      if (text && Buffer.byteLength(text) > MAX_ROW_BYTES) throw new Error('Row too big');
      return text;
    },
    setItem: writeItem,
    removeItem: (key) => writeItem(key, null),
    subscribe(listener) {
      subscriptions.push({ owner: storage, listener });
    },
  };
  return storage;
}
