import { expect, test } from 'vitest';

import { createSongContent } from '../setlist/song';
import { createEmptyDocument } from './document';
import { addSongs, moveSong, renameSetlist, updateSong } from './edits';
import { acknowledgeRecords, listUnsentRecords } from './outbox';

const NOW = Date.parse('2027-03-01T20:00:00Z');

const document = addSongs(
  renameSetlist(createEmptyDocument('gig', 'user-1'), 'Gig', NOW),
  ['a', 'b'].map((id) => ({ id, content: createSongContent({ name: id }) })),
  NOW,
);
const [firstSong] = document.songs;

test.each([
  ['nothing', document, []],
  ['a song', updateSong(document, firstSong, { bpm: 90 }, NOW), ['a']],
  ['the order', moveSong(document, firstSong, 1, NOW), ['b', 'a']],
  ['the name', renameSetlist(document, 'Renamed', NOW), ['gig']],
])(
  'if %s changes during a request, only that stays unsent',
  (_description, edited, expectedIds) => {
    const acknowledged = acknowledgeRecords(edited, {
      record: document.record,
      songs: document.songs,
    });
    expect(listUnsentRecords(acknowledged).map(({ id }) => id)).toEqual(expectedIds);
  },
);
