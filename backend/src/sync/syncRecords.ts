import { MAX_RECORDS_PER_PAGE } from '@steady-set/core/sync/limits';
import type { SyncReply, SyncRequest } from '@steady-set/core/sync/protocol';

import { authenticateUser } from '../accounts/sessions';
import type { Database } from '../db/schema';
import { createReply, indexEntries, listEntriesSince, planChanges } from './changes';
import { readSnapshot, writeChanges } from './queries';

/** Resolves to `null`, having written nothing, if another request of the user wrote first. */
async function attemptSync(
  database: Database,
  token: string,
  request: SyncRequest,
  now: number,
): Promise<SyncReply | null> {
  const since = new Date(request.since ?? 0);
  const ids = [...request.setlists, ...request.songs].map(({ id }) => id);
  const { user, storedEntries, newerEntries } = await readSnapshot(database, {
    token,
    ids,
    since,
    now,
  });

  const { changes, state } = planChanges(request, indexEntries(storedEntries), user, now);
  if (changes.length > 0) {
    if (!(await writeChanges(database, user, changes, state))) return null;
    // Unread entries may lie between a full page and the changes, so that page is read again.
    if (newerEntries.length > MAX_RECORDS_PER_PAGE) {
      return attemptSync(database, token, { ...request, setlists: [], songs: [] }, now);
    }
  }
  const entries = indexEntries([...newerEntries, ...changes]);
  return createReply(listEntriesSince(entries, since), state.lastChangedAt);
}

/** After a conflict, the retry takes the user's row lock before it reads, so it cannot conflict. */
export async function syncRecords(
  database: Database,
  token: string,
  request: SyncRequest,
  now: number,
): Promise<SyncReply> {
  const reply = await attemptSync(database, token, request, now);
  if (reply) return reply;

  return database.transaction().execute(async (transaction) => {
    await authenticateUser(transaction, token, now, { lockUser: true });
    const lockedReply = await attemptSync(transaction, token, request, now);
    if (!lockedReply) throw new Error('users.last_changed_at changed while its row was locked');
    return lockedReply;
  });
}
