import { createEmptyPattern } from '../rhythm/pattern';
import { getSectionContent } from './sectionContent';
import { applySongPatch, type SongContent } from './song';

/** The song's bar repeating without end, so that its pattern stays audible while it is edited. */
export function createLoopSong(song: SongContent): SongContent {
  return applySongPatch(song, { countInBars: 0, drumBars: 0, clickBars: 0, sections: [] });
}

/** One section repeating without end. */
export function createSectionLoopSong(song: SongContent, sectionIndex: number): SongContent {
  const loopSong = createLoopSong(getSectionContent(song, sectionIndex));
  if (song.sections[sectionIndex]?.drums) return loopSong;
  return { ...loopSong, pattern: createEmptyPattern(loopSong.signature) };
}
