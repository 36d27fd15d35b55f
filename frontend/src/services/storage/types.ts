/** `text` is `null` if the key was removed. */
type StorageListener = (key: string, text: string | null) => void;

/** Each write is atomic for its key: after a crash, the key has its old or its new text. */
export interface KeyValueStorage {
  getKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Reports the writes of other instances of the app, which exist only as browser tabs. */
  subscribe(listener: StorageListener): void;
}
