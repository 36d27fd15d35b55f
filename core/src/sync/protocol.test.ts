import { expect, test } from 'vitest';

import { DEFAULT_SONG_CONTENT } from '../setlist/song';
import { setlistUpdateSchema, songUploadSchema, syncReplySchema } from './protocol';

const SONG = {
  id: 'song',
  setlistId: 'setlist',
  position: 0,
  name: 'Opener',
  bpm: 96,
  signature: '4/4',
  deleted: false,
  updatedAt: '2027-01-01T10:00:00Z',
};

function parseSong(fields) {
  return songUploadSchema.parse({ ...SONG, ...fields });
}

test("a request's partial song stays partial", () => {
  expect(parseSong()).toStrictEqual({ ...SONG, updatedAt: '2027-01-01T10:00:00.000Z' });
});

test('null clears a field to its default', () => {
  expect(parseSong({ notes: null }).notes).toBe('');
});

test('device-only and unknown fields are dropped', () => {
  const setlist = { id: 'setlist', updatedAt: '2027-01-01T10:00:00.000Z' };

  const update = setlistUpdateSchema.parse({ ...setlist, activeIndex: 3, ownerId: 'user' });

  expect(update).toStrictEqual(setlist);
});

test('list items past the limit are dropped without being validated', () => {
  const sections = [...Array(32).fill({}), 'invalid'];

  expect(parseSong({ sections }).sections).toHaveLength(32);
});

test.each(['', 'a\u0000', '\ud800', 'x'.repeat(65), 7])('the id %j is rejected', (id) => {
  expect(() => parseSong({ id })).toThrow();
});

test("a reply's songs are completed with defaults", () => {
  const reply = syncReplySchema.parse({
    since: SONG.updatedAt,
    hasMore: false,
    setlists: [],
    songs: [SONG],
  });

  expect(reply.songs).toMatchObject([{ ...DEFAULT_SONG_CONTENT, name: 'Opener', bpm: 96 }]);
});
