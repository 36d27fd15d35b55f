// Wire formats. A wrong structure is rejected; a bad value is clamped or cleaned.
import { z } from 'zod';

import { createIntegerField } from '../setlist/fieldSchemas';
import {
  MAX_SETLIST_NAME_LENGTH,
  type SetlistRecord,
  type Song,
  type Timestamp,
} from '../setlist/records';
import { songPatchSchema } from '../setlist/song';
import { sanitizeSingleLineText } from '../text/sanitize';
import { mergeSetlist, mergeSong, type SetlistUpdate, type SongUpdate } from './merge';
import { formatTimestamp, normalizeTimestamp } from './timestamp';

const MAX_ID_LENGTH = 64;
const POSITION_RANGE = { min: 0, max: 2 ** 31 - 1 } as const;

/** `setlistId` is required only for a song that the server does not have. */
export type SongUpload = Omit<SongUpdate, 'setlistId'> & { setlistId?: string };

export interface SyncRequest {
  /** The `since` of the previous reply, or `null` for every record. */
  since: Timestamp | null;
  setlists: readonly SetlistUpdate[];
  songs: readonly SongUpload[];
}

/** A song can arrive on an earlier page than its setlist. */
export interface SyncReply {
  /** Earlier than the request's `since` only if the server was restored from a backup. */
  since: Timestamp;
  hasMore: boolean;
  setlists: SetlistRecord[];
  songs: Song[];
}

// Cleaning an id could make two records collide, so an unstorable id is rejected.
const idSchema = z
  .string()
  .refine(
    (id) => id !== '' && id === sanitizeSingleLineText(id, MAX_ID_LENGTH),
    `Expected 1 to ${MAX_ID_LENGTH} printable characters`,
  );
// A substitute for an unreadable time would make the record lose its merge without notice.
const timestampSchema = z
  .string()
  .transform(normalizeTimestamp)
  .pipe(z.string('Expected an ISO 8601 time, such as 2027-03-01T20:00:00Z'));

const recordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().exactOptional(),
});

export const setlistUpdateSchema: z.ZodType<SetlistUpdate> = recordSchema.extend({
  name: z
    .string()
    .transform((text) => sanitizeSingleLineText(text, MAX_SETLIST_NAME_LENGTH))
    .exactOptional(),
});

const songRecordSchema = recordSchema.extend({
  setlistId: idSchema,
  position: createIntegerField(POSITION_RANGE).exactOptional(),
  positionUpdatedAt: timestampSchema.nullable().exactOptional(),
});

// An intersection adds the right side's fields one by one, so the side with more is on the left.
const songUpdateSchema: z.ZodType<SongUpdate> = songPatchSchema.and(songRecordSchema);

export const songUploadSchema: z.ZodType<SongUpload> = songPatchSchema.and(
  songRecordSchema.extend({ setlistId: idSchema.exactOptional() }),
);

/** An unreadable `since` becomes `null`, which skips no change. A number is in milliseconds. */
const sinceSchema = z.union(
  [z.string().transform(normalizeTimestamp), z.number().transform(formatTimestamp), z.null()],
  'Expected an ISO 8601 time or null',
);
const recordListSchema = z
  .array(z.unknown())
  .nullish()
  .transform((records) => records ?? []);

/** The body of a request, with its records not yet validated. */
export const syncEnvelopeSchema = z.object({
  since: sinceSchema.default(null),
  /** Asks for one page of changes instead of all of them. */
  paged: z.boolean().default(false),
  setlists: recordListSchema,
  songs: recordListSchema,
});

export const syncReplySchema: z.ZodType<SyncReply> = z.object({
  since: timestampSchema,
  hasMore: z.boolean(),
  setlists: z.array(setlistUpdateSchema.transform((update) => mergeSetlist(undefined, update))),
  songs: z.array(songUpdateSchema.transform((update) => mergeSong(undefined, update))),
});
