import { MAX_BODY_BYTES } from '@steady-set/core/sync/limits';
import { expect, test } from 'vitest';

import { joinPages } from './joinPages';

function createPage(since, song, hasMore = true) {
  return { since, hasMore, setlists: [], songs: [song] };
}

test('a record that is on two pages is returned once, in its later version', async () => {
  const lastPage = createPage(2, { id: 'song', bpm: 90 }, false);

  const reply = await joinPages(createPage(1, { id: 'song', bpm: 120 }), async () => lastPage);

  expect(reply).toEqual(lastPage);
});

test('a reply ends at the size limit, with the cursor of its last page', async () => {
  const notes = 'x'.repeat(MAX_BODY_BYTES / 2);
  const readPage = async (since) => createPage(since + 1, { id: `song-${since}`, notes });

  const { since, hasMore } = await joinPages(createPage(1, { id: 'song' }), readPage);

  expect({ since, hasMore }).toEqual({ since: 3, hasMore: true });
});
