export const REQUEST_TIMEOUT_MS = 15_000;
// A client that does not page sends a whole library in one request.
export const MAX_BODY_BYTES = 16 * 1024 * 1024;
export const MAX_RECORDS_PER_REQUEST = 12_000;
/** Setlists and songs together, tombstones included. */
export const MAX_RECORDS_PER_ACCOUNT = 100_000;
/** The content of a tombstone is erased after this duration. */
export const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

// A page fits the timeout on a slow connection, and parsing one blocks the app only briefly.
export const MAX_RECORDS_PER_PAGE = 100;
const MAX_PAGE_JSON_LENGTH = 256 * 1024;

/** Returns the leading `records` that fit one request or reply, and always at least one. */
export function takePage<Item>(records: readonly Item[]): Item[] {
  const page: Item[] = [];
  let jsonLength = 0;
  for (const record of records.slice(0, MAX_RECORDS_PER_PAGE)) {
    jsonLength += JSON.stringify(record).length;
    if (jsonLength > MAX_PAGE_JSON_LENGTH && page.length > 0) break;
    page.push(record);
  }
  return page;
}
