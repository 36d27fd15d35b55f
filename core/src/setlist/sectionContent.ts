import { applySongPatch, type SongContent } from './song';

/** Returns `song` with the tempo, signature and pattern of one section, if it has that section. */
export function getSectionContent(song: SongContent, sectionIndex: number): SongContent {
  const section = song.sections[sectionIndex];
  if (!section) return song;
  return applySongPatch<SongContent>(
    { ...song, sections: [] },
    {
      bpm: section.bpm ?? song.bpm,
      signature: section.signature ?? song.signature,
      pattern: section.pattern ?? song.pattern,
    },
  );
}
