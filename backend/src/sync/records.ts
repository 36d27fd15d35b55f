import { DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { MAX_RECORDS_PER_PAGE } from '@steady-set/core/sync/limits';
import type { SyncReply, SyncRequest } from '@steady-set/core/sync/protocol';

import { authenticateUser, type User } from '../accounts/sessions';
import type { Database, Tables } from '../db/schema';
import { createReply, getEntryKey, planChanges, type Entry } from './changes';

const ENTRY_COLUMNS = ['kind', 'record', 'changedAt', 'deletedAt'] as const;

type EntryRow = Pick<Tables['records'], (typeof ENTRY_COLUMNS)[number]>;

/** A song stored before a field existed takes that field's default. */
function convertRow(row: EntryRow): Entry {
  const record = row.kind === 'song' ? { ...DEFAULT_SONG_CONTENT, ...row.record } : row.record;
  return { ...row, record } as Entry;
}

async function readEntriesById(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Map<string, Entry>> {
  const rows = await database
    .selectFrom('records')
    .select(ENTRY_COLUMNS)
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [getEntryKey(row.kind, row.record.id), convertRow(row)]));
}

/** The user's row lock makes `changedAt` values commit in order, so no reader skips a change. */
async function writeRecords(
  transaction: Database,
  token: string,
  request: SyncRequest,
  now: number,
): Promise<User> {
  const user = await authenticateUser(transaction, token, now, { lockUser: true });
  const ids = [...request.setlists, ...request.songs].map(({ id }) => id);
  const storedEntries = await readEntriesById(transaction, user.id, ids);
  const { changes, state } = planChanges(request, storedEntries, user, now);
  if (changes.length === 0) return user;

  const rows = changes.map((entry) => ({
    ...entry,
    userId: user.id,
    id: entry.record.id,
    isErased: false,
  }));
  await transaction
    .with('updatedUser', (query) => query.updateTable('users').set(state).where('id', '=', user.id))
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id', 'kind']).doUpdateSet(({ ref }) => ({
        record: ref('excluded.record'),
        changedAt: ref('excluded.changedAt'),
        deletedAt: ref('excluded.deletedAt'),
        isErased: false,
      })),
    )
    .execute();
  return { ...user, ...state };
}

/** Changes after `user.lastChangedAt` are left for the next request, which starts there. */
async function readPage(database: Database, user: User, since: Date): Promise<SyncReply> {
  const rows = await database
    .selectFrom('records')
    .select(ENTRY_COLUMNS)
    .where('userId', '=', user.id)
    .where('changedAt', '>', since)
    .where('changedAt', '<=', user.lastChangedAt)
    .orderBy('changedAt')
    .limit(MAX_RECORDS_PER_PAGE + 1)
    .execute();
  return createReply(rows.map(convertRow), user.lastChangedAt, MAX_RECORDS_PER_PAGE);
}

export async function syncRecords(
  database: Database,
  token: string,
  request: SyncRequest,
  now: number,
): Promise<SyncReply> {
  const hasRecords = request.setlists.length + request.songs.length > 0;
  const user = hasRecords
    ? await database
        .transaction()
        .execute((transaction) => writeRecords(transaction, token, request, now))
    : await authenticateUser(database, token, now);
  return readPage(database, user, new Date(request.since ?? 0));
}
