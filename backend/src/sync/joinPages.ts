import { MAX_BODY_BYTES } from '@steady-set/core/sync/limits';
import type { SyncReply } from '@steady-set/core/sync/protocol';

/** A record that is edited between two pages is on both. The later version is kept. */
function removeDuplicates<Item extends { id: string }>(records: Item[]): Item[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** Returns `firstPage` and the pages after it as one reply of at most about `MAX_BODY_BYTES`. */
export async function joinPages(
  firstPage: SyncReply,
  readPage: (since: string) => Promise<SyncReply>,
): Promise<SyncReply> {
  const pages = [firstPage];
  let lastPage = firstPage;
  let byteCount = 0;
  while (lastPage.hasMore && byteCount < MAX_BODY_BYTES) {
    lastPage = await readPage(lastPage.since);
    pages.push(lastPage);
    byteCount += Buffer.byteLength(JSON.stringify(lastPage));
  }
  return {
    ...lastPage,
    setlists: removeDuplicates(pages.flatMap(({ setlists }) => setlists)),
    songs: removeDuplicates(pages.flatMap(({ songs }) => songs)),
  };
}
