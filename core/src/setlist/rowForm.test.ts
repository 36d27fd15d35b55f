import { describe, expect, it } from 'vitest';

import { createRowPatch, getRowFormValues, getSavedBpmText } from './rowForm';
import { createSongContent } from './song';

const SONG = createSongContent({ name: 'Night Market', bpm: 96 });
const SONG_WITHOUT_TEMPO = createSongContent({ name: 'Stone Garden', tempoNotSet: true });

function createPatch(song, edits) {
  return createRowPatch(song, { ...getRowFormValues(song), ...edits });
}

describe('createRowPatch', () => {
  it('holds only the changed fields', () => {
    expect(createPatch(SONG, { name: ' Night Market ', notes: 'Brushes' })).toEqual({
      notes: 'Brushes',
    });
  });

  it('clamps the tempo', () => {
    expect(createPatch(SONG, { bpmText: '350' })).toEqual({ bpm: 300 });
  });

  it('keeps the saved tempo when the field is empty', () => {
    expect(createPatch(SONG, { bpmText: '' })).toEqual({});
  });

  it('does not set a missing tempo when another field changes', () => {
    expect(createPatch(SONG_WITHOUT_TEMPO, { signature: '3/4' })).toEqual({ signature: '3/4' });
  });

  it('sets a missing tempo that equals the default', () => {
    expect(createPatch(SONG_WITHOUT_TEMPO, { bpmText: '120' })).toEqual({ bpm: 120 });
  });

  it.each([{ name: '' }, { bpmText: 'fast' }])('returns null for %j', (edits) => {
    expect(createPatch(SONG, edits)).toBeNull();
  });
});

describe('getSavedBpmText', () => {
  it.each([
    ['5', '20'],
    ['99,6', '100'],
    ['', '96'],
    ['fast', 'fast'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(getSavedBpmText(SONG, text)).toBe(expectedText);
  });
});
