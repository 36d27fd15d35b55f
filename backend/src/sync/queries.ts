// A sync is one read and at most one write, because round trips dominate its cost.
import { DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { MAX_RECORDS_PER_PAGE } from '@steady-set/core/sync/limits';
import { sql } from 'kysely';

import { hashToken } from '../accounts/secrets';
import { renewSession, type SessionUser } from '../accounts/sessions';
import type { Database, Tables } from '../db/schema';
import type { Entry, SyncState } from './changes';

interface Snapshot {
  user: SessionUser;
  /** The stored versions of the uploaded records. */
  storedEntries: Entry[];
  /** The oldest changes after `since`, in any order: one page and at most one entry more. */
  newerEntries: Entry[];
}

/** An account without matching records has one row, in which `source` is null. */
type SnapshotRow = SessionUser &
  Pick<Tables['records'], keyof Entry> & { source: 'stored' | 'newer' | null };

/** A song stored before a field existed takes that field's default. */
function convertRow({ kind, record, changedAt, deletedAt }: SnapshotRow): Entry {
  // V8 is five times slower at a spread that adds properties to a copy.
  const completeRecord = kind === 'song' ? Object.assign({}, DEFAULT_SONG_CONTENT, record) : record;
  return { kind, record: completeRecord, changedAt, deletedAt } as Entry;
}

/** One statement, so the user's state and the entries are from the same instant. */
export async function readSnapshot(
  database: Database,
  { token, ids, since, now }: { token: string; ids: string[]; since: Date; now: number },
): Promise<Snapshot> {
  const { rows } = await sql<SnapshotRow>`
    select users.id, email, last_changed_at, record_count, expires_at, entries.*
    from sessions
    join users on users.id = sessions.user_id
    left join lateral (
      select 'stored' as source, stored.* from unnest(${ids}::text[]) as uploaded_id, lateral (
        select kind, record, changed_at, deleted_at from records
        where user_id = users.id and id = uploaded_id
        limit 2 -- One row per kind. A limit stops the planner from scanning the whole account.
      ) as stored
      union all (
        select 'newer', kind, record, changed_at, deleted_at from records
        where user_id = users.id and changed_at > ${since}
        order by changed_at
        limit ${MAX_RECORDS_PER_PAGE + 1}
      )
    ) as entries on true
    where sessions.token_hash = ${hashToken(token)}
  `.execute(database);
  return {
    user: await renewSession(database, token, rows[0], now),
    storedEntries: rows.filter(({ source }) => source === 'stored').map(convertRow),
    newerEntries: rows.filter(({ source }) => source === 'newer').map(convertRow),
  };
}

/**
 * Writes under the user's row lock, so `changedAt` values commit in order and no reader skips one.
 * Returns false, and writes nothing, if another request has written since `user` was read.
 */
export async function writeChanges(
  database: Database,
  user: SessionUser,
  changes: Entry[],
  state: SyncState,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    with locked_user as (
      update users
      set last_changed_at = ${state.lastChangedAt}, record_count = ${state.recordCount}
      where id = ${user.id} and last_changed_at = ${user.lastChangedAt}
      returning id
    )
    insert into records (user_id, id, kind, record, changed_at, deleted_at, is_erased)
    select locked_user.id, record ->> 'id', kind, record, "changedAt", "deletedAt", false
    from locked_user, jsonb_to_recordset(${JSON.stringify(changes)})
      as changes (kind text, record jsonb, "changedAt" timestamptz, "deletedAt" timestamptz)
    on conflict (user_id, id, kind) do update
    set record = excluded.record,
      changed_at = excluded.changed_at,
      deleted_at = excluded.deleted_at,
      is_erased = false
  `.execute(database);
  return Boolean(numAffectedRows);
}
