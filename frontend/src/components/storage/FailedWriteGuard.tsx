import { useStorageStore } from '../../hooks/useStores';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';

/** Asks before a reload loses a failed save. The app mounts it once, so it covers every screen. */
export function FailedWriteGuard(): null {
  useUnloadWarning(useStorageStore((state) => state.hasFailedWrite));
  return null;
}
