import { createEmptyPattern } from '../rhythm/pattern';
import type { Section } from './section';
import { applySongPatch, type SongContent } from './song';

/** The song's bar repeating without end, so that its pattern stays audible while it is edited. */
export function createLoopSong(song: SongContent): SongContent {
  return applySongPatch(song, { countInBars: 0, drumBars: 0, clickBars: 0, sections: [] });
}

/** One section repeating without end, with the values that it inherits from the song. */
export function createSectionLoopSong(song: SongContent, section: Section): SongContent {
  const signature = section.signature ?? song.signature;
  return applySongPatch(createLoopSong(song), {
    signature,
    bpm: section.bpm ?? song.bpm,
    pattern: section.drums ? (section.pattern ?? song.pattern) : createEmptyPattern(signature),
  });
}
