import { describe, expect, it } from 'vitest';

import { applySongPatch, createSongContent } from '../setlist/song';
import { createGroovePatch, findGroove, GROOVES } from './grooves';
import { METERS, SIGNATURES } from './signature';

const GROUPED_METERS = SIGNATURES.flatMap((signature) =>
  [[], ...METERS[signature].groupings].map((grouping) => ({ signature, grouping })),
);

function applyGroove(song, name) {
  const groove = GROOVES[song.signature].find((candidate) => candidate.name === name);
  return applySongPatch(song, createGroovePatch(groove, song));
}

describe('starter grooves', () => {
  it.each(GROUPED_METERS)('are distinct full bars in $signature grouped $grouping', (meter) => {
    const grooves = GROOVES[meter.signature];
    const songs = grooves.map(({ name }) => applyGroove(createSongContent(meter), name));
    expect(songs.map(findGroove)).toEqual(grooves);
  });

  it('set triplet swing on eighths for the shuffle', () => {
    const song = applyGroove(createSongContent({ swingUnit: 'sixteenth' }), 'shuffle');
    expect(song).toMatchObject({ swing: 67, swingUnit: 'eighth' });
  });

  it('are straight again after the shuffle', () => {
    const shuffleSong = applyGroove(createSongContent(), 'shuffle');
    expect(applyGroove(shuffleSong, 'rock').swing).toBe(50);
  });

  it('keep a swing amount that the user set', () => {
    expect(applyGroove(createSongContent({ swing: 58 }), 'funk').swing).toBe(58);
  });

  it('put the 7/8 backbeat at the start of the second group', () => {
    const song = applyGroove(createSongContent({ signature: '7/8', grouping: [3, 2, 2] }), 'rock');
    expect(song.pattern.snare.indexOf(true)).toBe(6);
  });
});
