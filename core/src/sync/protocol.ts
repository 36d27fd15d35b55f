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
import { normalizeTimestamp } from './timestamp';

const MAX_ID_LENGTH = 64;
const POSITION_RANGE = { min: 0, max: 2 ** 31 - 1 } as const;

export interface SyncRequest {
  /** The `since` of the previous reply, or `null` for every record. */
  since: Timestamp | null;
  setlists: readonly SetlistUpdate[];
  songs: readonly SongUpdate[];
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
const timestampSchema = z.string().transform(normalizeTimestamp);

const recordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().exactOptional(),
});

const setlistUpdateSchema: z.ZodType<SetlistUpdate> = recordSchema.extend({
  name: z
    .string()
    .transform((text) => sanitizeSingleLineText(text, MAX_SETLIST_NAME_LENGTH))
    .exactOptional(),
});

const songUpdateSchema: z.ZodType<SongUpdate> = recordSchema
  .extend({
    setlistId: idSchema,
    position: createIntegerField(POSITION_RANGE).exactOptional(),
    positionUpdatedAt: timestampSchema.nullable().exactOptional(),
  })
  .and(songPatchSchema);

export const syncRequestSchema: z.ZodType<SyncRequest> = z.object({
  since: timestampSchema.nullable().default(null),
  setlists: z.array(setlistUpdateSchema).default([]),
  songs: z.array(songUpdateSchema).default([]),
});

export const syncReplySchema: z.ZodType<SyncReply> = z.object({
  since: timestampSchema,
  hasMore: z.boolean(),
  setlists: z.array(setlistUpdateSchema.transform((update) => mergeSetlist(undefined, update))),
  songs: z.array(songUpdateSchema.transform((update) => mergeSong(undefined, update))),
});
