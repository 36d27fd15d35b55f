import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SIGNATURES } from '../rhythm/signature';
import { createSongContent, songPatchSchema } from '../setlist/song';
import { encodeSongContent } from './contentCodec';
import { createEmptyDocument } from './document';
import { decodeDocument, encodeDocument } from './documentCodec';
import { addSongs, deleteSong, moveSong, renameSetlist } from './edits';

const NOW = Date.parse('2027-03-01T20:00:00Z');

const stepsArbitrary = fc.array(fc.boolean(), { minLength: 20, maxLength: 20 });
const sharedFields = {
  name: fc.string({ unit: 'binary' }),
  bpm: fc.integer({ min: 20, max: 300 }),
  signature: fc.constantFrom(...SIGNATURES),
  pattern: fc.record({ kick: stepsArbitrary, snare: stepsArbitrary, hihat: stepsArbitrary }),
};
const patchArbitrary = fc.record(
  {
    ...sharedFields,
    notes: fc.string({ unit: 'binary' }),
    clickVolume: fc.double({ min: 0, max: 1, noNaN: true }),
    segue: fc.boolean(),
    accents: fc.array(fc.constantFrom('accent', 'silent'), { minLength: 4, maxLength: 4 }),
    sections: fc.array(fc.record({ ...sharedFields, vamp: fc.boolean() }, { requiredKeys: [] })),
  },
  { requiredKeys: [] },
);

function createDocument(patches) {
  const songs = patches.map((patch, index) => ({
    id: `song-${index}`,
    content: createSongContent(songPatchSchema.parse(patch)),
  }));
  return addSongs(renameSetlist(createEmptyDocument('gig', null), 'Gig', NOW), songs, NOW);
}

test('any document decodes to what was encoded', () => {
  const property = fc.property(fc.array(patchArbitrary, { minLength: 1 }), (patches) => {
    const created = createDocument(patches);
    const document = deleteSong(created, created.songs[0], NOW);
    expect(decodeDocument(encodeDocument(document))).toEqual(document);
  });
  fc.assert(property, { seed: 1 });
});

test('default values are not stored', () => {
  const stored = JSON.parse(encodeDocument(createDocument([{ name: 'Intro', bpm: 120 }])));
  expect(stored.songs[0].at(-1)).toEqual({ name: 'Intro' });
});

test.each([
  ['a newer format', '"version":1', '"version":2'],
  ['an unknown song field', '"bpm":90', '"bpm":90,"capo":2'],
  ['a field of the wrong type', '"bpm":90', '"bpm":true'],
  ['a name that is not text', '"Intro"', '7'],
  ['a malformed pattern', '"bpm":90', '"pattern":"16:zz"'],
  ['a pattern that does not fit the signature', '"bpm":90', '"signature":"3/4"'],
  ['a malformed song', '["song-0",0,', '["song-0",'],
  ['truncated text', '[]}', ''],
])('decoding refuses %s', (_description, original, replacement) => {
  const text = encodeDocument(createDocument([{ name: 'Intro', bpm: 90 }]));
  expect(() => decodeDocument(text.replace(original, replacement))).toThrow();
});

test('a moved song reuses its encoded content', () => {
  const document = createDocument([{ name: 'Opener' }, { name: 'Encore' }]);
  const [song] = document.songs;
  const [, movedSong] = moveSong(document, song, 1, NOW).songs;
  expect(encodeSongContent(movedSong)).toBe(encodeSongContent(song));
});
