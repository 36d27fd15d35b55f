import { describe, expect, it } from 'vitest';

import { createEmptyPattern, toggleStep } from '../rhythm/pattern';
import { DEFAULT_SECTION } from './section';
import { moveSection, updateSection } from './sectionEdits';
import { applySongPatch, createSongContent } from './song';

const sections = ['Intro', 'Verse', 'Chorus'].map((name) => ({ ...DEFAULT_SECTION, name }));
const song = createSongContent({ sections });

describe('updateSection', () => {
  it('changes one section only', () => {
    expect(updateSection(song, 1, { bars: 4 }).map(({ bars }) => bars)).toEqual([8, 4, 8]);
  });

  it("inherits a signature that equals the song's", () => {
    expect(updateSection(song, 0, { signature: '4/4' })[0].signature).toBeNull();
  });

  it("keeps a section's own pattern whole when the song's bar gets shorter", () => {
    const pattern = toggleStep(createEmptyPattern('4/4'), 'snare', 15);
    const editedSong = applySongPatch(song, { sections: updateSection(song, 0, { pattern }) });
    expect(applySongPatch(editedSong, { signature: '2/4' }).sections[0].pattern).toEqual(pattern);
  });
});

describe('moveSection', () => {
  it.each([
    [0, 1, ['Verse', 'Intro', 'Chorus']],
    [2, 1, ['Intro', 'Chorus', 'Verse']],
  ])('moves index %i to %i', (fromIndex, toIndex, expectedNames) => {
    expect(moveSection(sections, fromIndex, toIndex).map(({ name }) => name)).toEqual(
      expectedNames,
    );
  });
});
