import { DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { TOMBSTONE_RETENTION_MS } from '@steady-set/core/sync/limits';
import { sql } from 'kysely';

import type { Database } from './schema';

async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('callerQuotas').where('windowEndsAt', '<=', now).execute();
  await database
    .updateTable('signInCodes')
    .set({ codeHash: null, expiresAt: null })
    .where('expiresAt', '<=', now)
    .execute();
  // The row outlives its code, because it also holds the address's daily counters.
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', 'is', null)
    .where('resendAt', '<=', now)
    .where('windowEndsAt', '<=', now)
    .execute();
}

/** Ids and timestamps remain, so a device that was away for months still learns of the deletion. */
async function eraseTombstones(database: Database, deletedBefore: Date): Promise<void> {
  const erasure = database
    .updateTable('records')
    .set({ isErased: true })
    .where('deletedAt', '<=', deletedBefore)
    .where('isErased', '=', sql.lit(false));
  await erasure
    .set({ record: sql`record || ${DEFAULT_SONG_CONTENT}::jsonb` })
    .where('kind', '=', 'song')
    .execute();
  await erasure
    .set({ record: sql`record || '{"name": ""}'` })
    .where('kind', '=', 'setlist')
    .where(
      sql<boolean>`not exists (
        select from records as songs
        where songs.user_id = records.user_id
          and songs.deleted_at is null
          and songs.record ->> 'setlistId' = records.id
      )`,
    )
    .execute();
}

/** Idempotent, so every copy of the server runs it. */
export async function deleteExpiredData(database: Database, now: number): Promise<void> {
  await deleteExpiredCredentials(database, new Date(now));
  await eraseTombstones(database, new Date(now - TOMBSTONE_RETENTION_MS));
}
