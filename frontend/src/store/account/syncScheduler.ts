import type { Timestamp } from '@steady-set/core/setlist/records';
import { BackendError } from '@steady-set/core/sync/backend';

import { getBackoffMs } from '../backoff';
import { UnsavedOwnerError, type SyncScope, type SyncSession } from './syncSession';
import type { AccountErrorCode } from './types';

const CHANGE_DEBOUNCE_MS = 10_000;
const RETRY_DELAY_RANGE_MS = { min: 15_000, max: 300_000 } as const;

interface SyncObserver {
  onStart(): void;
  onSuccess(lastSyncAt: Timestamp): void;
  onFailure(code: AccountErrorCode): void;
}

/** Decides when a session exchanges records. One exchange runs at a time. */
export interface SyncScheduler {
  /** Resolves after an exchange that started after this call. Never rejects. */
  requestSync(scope: SyncScope): Promise<void>;
  handleLibraryChange(): void;
  handleLifecycleChange(isForeground: boolean): void;
  /** Also closes the session. The observer is not called again. */
  stop(): void;
}

export function createSyncScheduler(session: SyncSession, observer: SyncObserver): SyncScheduler {
  let isStopped = false;
  let failureCount = 0;
  let isRateLimited = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeSync: Promise<void> | null = null;
  let queuedSync: Promise<void> | null = null;
  let nextScope: SyncScope = 'changes';

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void requestSync('changes'), delayMs);
  }

  function handleSuccess(lastSyncAt: Timestamp): void {
    failureCount = 0;
    isRateLimited = false;
    if (session.hasUnsentRecords()) scheduleSync(CHANGE_DEBOUNCE_MS);
    if (!isStopped) observer.onSuccess(lastSyncAt);
  }

  function handleFailure(error: unknown): void {
    const { code, retryAfterSeconds = 0 } =
      error instanceof BackendError ? error : new BackendError('serverError');
    failureCount += 1;
    isRateLimited = code === 'rateLimited';
    const backoffMs = getBackoffMs(failureCount, RETRY_DELAY_RANGE_MS);
    scheduleSync(Math.max(backoffMs, retryAfterSeconds * 1000));
    if (!isStopped) observer.onFailure(error instanceof UnsavedOwnerError ? 'storageFailed' : code);
  }

  async function runSync(): Promise<void> {
    queuedSync = null;
    if (isStopped) return;
    clearTimeout(timer);
    observer.onStart();
    activeSync = session.exchange(nextScope).then(handleSuccess, handleFailure);
    nextScope = 'changes';
    await activeSync;
    activeSync = null;
  }

  function requestSync(scope: SyncScope): Promise<void> {
    if (scope === 'everything') nextScope = scope;
    if (activeSync) queuedSync ??= activeSync.then(runSync);
    return queuedSync ?? runSync();
  }

  /** A running exchange schedules its own successor, and a rate limit sets its own delay. */
  function shouldSendChanges(): boolean {
    return !activeSync && !isRateLimited && session.hasUnsentRecords();
  }

  return {
    requestSync,
    handleLibraryChange() {
      if (shouldSendChanges()) scheduleSync(CHANGE_DEBOUNCE_MS);
    },
    handleLifecycleChange(isForeground) {
      // Timers pause in the background, so changes that wait for the debounce are sent now.
      if (isForeground ? !isRateLimited : shouldSendChanges()) void requestSync('changes');
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      session.close();
    },
  };
}
