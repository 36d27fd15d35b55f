import { BackendError } from '@steady-set/core/sync/backend';
import { MAX_RECORDS_PER_REQUEST } from '@steady-set/core/sync/limits';
import {
  setlistUpdateSchema,
  songUploadSchema,
  syncEnvelopeSchema,
  type SyncRequest,
} from '@steady-set/core/sync/protocol';
import { z } from 'zod';

const setlistSchema = z.compile(setlistUpdateSchema);
const songSchema = z.compile(songUploadSchema);

/** Throws `invalidRequest` with the first issue. `path` locates `value` in the request. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path = 'body'): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = [path, ...(issue?.path ?? [])].join('/');
  throw new BackendError('invalidRequest', `${fieldPath}: ${issue?.message}`);
}

/** Stops at the first invalid record: listing every issue of a large body takes seconds. */
export function parseSyncRequest(body: unknown): SyncRequest & { paged: boolean } {
  const { since, paged, setlists, songs } = parseValue(syncEnvelopeSchema, body);
  if (setlists.length + songs.length > MAX_RECORDS_PER_REQUEST) {
    const message = `The limit is ${MAX_RECORDS_PER_REQUEST} records per request`;
    throw new BackendError('requestTooLarge', message);
  }
  return {
    since,
    paged,
    setlists: setlists.map((setlist, index) =>
      parseValue(setlistSchema, setlist, `body/setlists/${index}`),
    ),
    songs: songs.map((song, index) => parseValue(songSchema, song, `body/songs/${index}`)),
  };
}
