import type { z } from 'zod';
import type { StoreApi } from 'zustand';

export interface StorageState {
  /** True from a failed write until its retry succeeds. */
  hasFailedWrite: boolean;
  /** Keys that are corrupt or from a newer format. They are never overwritten. */
  unreadableKeys: readonly string[];
  /** Resolves to `null` when `key` is missing or unreadable; never rejects. */
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Queues a write of `value` as JSON. Writes run in order and are retried. */
  writeValue: (key: string, value: unknown) => void;
  retryWrites: () => void;
}

export type StorageStore = StoreApi<StorageState>;
