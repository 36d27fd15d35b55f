import { asyncStorage } from './asyncStorage';
import { createChunkedStorage } from './chunkedStorage';
import type { KeyValueStorage } from './types';

export function createDeviceStorage(): KeyValueStorage {
  // A phone runs one instance of the app, so there is no other writer to report.
  return createChunkedStorage({ ...asyncStorage, subscribe: () => undefined });
}
