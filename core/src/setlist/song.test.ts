import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createEmptyPattern, toggleStep } from '../rhythm/pattern';
import {
  applySongPatch,
  createSongContent,
  diffSongContent,
  pickSongContent,
  SONG_FIELD_NAMES,
  songPatchSchema,
} from './song';

describe('songPatchSchema', () => {
  test.each([
    ['bpm', 350, 300],
    ['bpm', 5, 20],
    ['bpm', '120', 120],
    ['bpm', '92,5', 93],
    ['drumBars', 65, 64],
    ['clickVolume', 1.5, 1],
    ['clickSound', 9, 5],
    ['signature', '6 / 8', '6/8'],
    ['signature', '9/8', '4/4'],
    ['countInBars', null, 0],
  ])('corrects %s from %j to %j', (fieldName, input, expected) => {
    expect(songPatchSchema.parse({ [fieldName]: input })).toStrictEqual({ [fieldName]: expected });
  });

  test.each([{ bpm: 'fast' }, { bpm: '' }, { pattern: 'rock' }, { sections: [4] }])(
    'rejects the wrong type in %j',
    (input) => {
      expect(songPatchSchema.safeParse(input).success).toBe(false);
    },
  );

  test('drops unknown fields', () => {
    expect(songPatchSchema.parse({ name: 'Intro', key: 'D' })).toStrictEqual({ name: 'Intro' });
  });

  test('leaves the omitted fields of a section inherited', () => {
    const { sections } = songPatchSchema.parse({ sections: [{ name: 'Verse', bars: 16 }] });
    expect(sections).toMatchObject([{ bars: 16, bpm: null, signature: null, pattern: null }]);
  });

  test('leaves a corrected song unchanged on a second parse', () => {
    const property = fc.property(
      fc.constantFrom(...SONG_FIELD_NAMES),
      fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
      (fieldName, value) => {
        const result = songPatchSchema.safeParse({ [fieldName]: value });
        fc.pre(result.success);
        const song = createSongContent(result.data);
        expect(createSongContent(songPatchSchema.parse(song))).toEqual(song);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('applySongPatch', () => {
  test.each([
    ['2/4', 8],
    ['3/4', 12],
    ['4/4', 16],
    ['5/4', 20],
    ['6/8', 12],
    ['7/8', 14],
  ])('sizes the pattern in %s to %i steps', (signature, stepCount) => {
    expect(createSongContent({ signature }).pattern.kick).toHaveLength(stepCount);
  });

  test('keeps the hits that fit a shorter bar', () => {
    const pattern = toggleStep(toggleStep(createEmptyPattern('4/4'), 'kick', 4), 'kick', 12);
    const song = applySongPatch(createSongContent({ pattern }), { signature: '2/4' });
    expect(song.pattern).toEqual(toggleStep(createEmptyPattern('2/4'), 'kick', 4));
  });

  test('limits the subdivision to 2 in x/8', () => {
    expect(createSongContent({ signature: '7/8', subdivision: 3 }).subdivision).toBe(2);
  });

  test('resets the dotted-quarter unit outside 6/8', () => {
    const jig = createSongContent({ signature: '6/8', tempoUnit: 'dottedQuarter' });
    expect(applySongPatch(jig, { signature: '4/4' }).tempoUnit).toBe('beat');
  });

  test('clears tempoNotSet when the patch sets bpm, even to the same value', () => {
    const song = createSongContent({ tempoNotSet: true });
    expect(applySongPatch(song, { bpm: song.bpm }).tempoNotSet).toBe(false);
  });

  test('keeps tempoNotSet when the patch has no bpm', () => {
    const song = createSongContent({ tempoNotSet: true });
    expect(applySongPatch(song, { name: 'Encore' }).tempoNotSet).toBe(true);
  });

  test('keeps the identity of an unchanged pattern', () => {
    const song = createSongContent();
    expect(applySongPatch(song, { bpm: 90 }).pattern).toBe(song.pattern);
  });
});

test('diffSongContent returns only the changed fields', () => {
  expect(diffSongContent(createSongContent(), createSongContent({ bpm: 90 }))).toEqual({ bpm: 90 });
});

test('pickSongContent drops record fields', () => {
  const content = createSongContent();
  expect(pickSongContent({ ...content, id: 'song-1', position: 3 })).toStrictEqual(content);
});
