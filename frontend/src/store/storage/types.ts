import type { z } from 'zod';
import type { StoreApi } from 'zustand';

export interface CollectionOptions<Item> {
  keyPrefix: string;
  getId: (item: Item) => string;
  /** Throws if `text` is corrupt or has a newer format. */
  decode: (text: string) => Item;
  /** Returns the current text of the item, or `null` to remove its key. */
  encode: (id: string) => string | null;
  /** Receives what another tab stored. It must merge `item` before it returns. */
  onExternalItem: (item: Item) => void;
}

/** Items that have one key each and that browser tabs merge instead of overwriting. */
export interface Collection<Item> {
  /** Passes every readable item to `onLoad`; an id can occur more than once. Never rejects. */
  load: (onLoad: (items: Item[]) => void) => Promise<void>;
  /** Queues a write. The item is encoded when the write runs. */
  save: (id: string) => void;
  /** Decodes what storage holds, which is out of date while a write is pending or has failed. */
  getStoredItem: (id: string) => Item | null;
}

export interface StorageState {
  /** True from a failed write until its retry succeeds. */
  hasFailedWrite: boolean;
  /** Keys that are corrupt or from a newer format. They are never overwritten. */
  unreadableKeys: readonly string[];
  /** The unreadable keys whose notice the user has closed. */
  dismissedKeys: readonly string[];
  /** Resolves to `null` when `key` is missing or unreadable; never rejects. */
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Queues a write of `value` as JSON; `null` removes the key. Failed writes are retried. */
  writeValue: (key: string, value: unknown) => void;
  /** Reports each value that another browser tab writes to `key`; `null` if removed or invalid. */
  subscribeToValue: <Value>(
    key: string,
    schema: z.ZodType<Value>,
    listener: (value: Value | null) => void,
  ) => void;
  openCollection: <Item>(options: CollectionOptions<Item>) => Collection<Item>;
  /** Waits for the queued writes and resolves to whether all of them succeeded. */
  flushWrites: () => Promise<boolean>;
  /** Resolves once the queued writes have succeeded, however many retries that takes. */
  waitForWrites: () => Promise<void>;
  retryWrites: () => void;
  dismissUnreadableKeys: () => void;
}

export type StorageStore = StoreApi<StorageState>;
