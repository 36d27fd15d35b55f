import { BackendError } from '@steady-set/core/sync/backend';
import { MAX_RECORDS_PER_REQUEST } from '@steady-set/core/sync/limits';

function countItems(value: unknown): number {
  return Array.isArray(value) ? value.length : 0;
}

/** Takes the unvalidated body, so that an oversized request is refused before it is parsed. */
export function assertRecordCount(body: unknown): void {
  const { setlists, songs } = (body ?? {}) as Record<string, unknown>;
  if (countItems(setlists) + countItems(songs) > MAX_RECORDS_PER_REQUEST) {
    const message = `The limit is ${MAX_RECORDS_PER_REQUEST} records per request`;
    throw new BackendError('requestTooLarge', message);
  }
}
