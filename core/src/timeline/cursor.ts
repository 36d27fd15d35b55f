import type { Cursor, PlaybackRequest, Segment } from './types';

export function createCursor({ song, practice }: PlaybackRequest, songIndex: number): Cursor {
  return {
    song,
    practice,
    songIndex,
    barIndex: -song.countInBars,
    pulseIndex: 0,
    sectionIndex: 0,
    sectionStartBarIndex: 0,
    speedTrainerStartBarIndex: 0,
    gapTrainerStartBarIndex: 0,
    timerStartTime: null,
    vampExitBarIndex: null,
    segue: null,
  };
}

/** Returns the cursor `barCount` bars after the first bar of `segment`. */
export function advanceCursor({ cursor, timing }: Segment, barCount: number): Cursor {
  return {
    ...cursor,
    barIndex: cursor.barIndex + barCount,
    pulseIndex: cursor.pulseIndex + barCount * timing.pulsesPerBar,
  };
}

/** False in a song without sections and in a last section that runs on. */
function canSectionEnd({ song, sectionIndex }: Cursor): boolean {
  const lastIndex = song.sections.length - 1;
  return sectionIndex < lastIndex || (sectionIndex === lastIndex && song.stopAfterSections);
}

export function isVamping(cursor: Cursor): boolean {
  return canSectionEnd(cursor) && getSectionEndBarIndex(cursor) === Infinity;
}

/** Returns the index of the first bar after the cursor's section, or `Infinity`. */
export function getSectionEndBarIndex(cursor: Cursor): number {
  const section = cursor.song.sections[cursor.sectionIndex];
  if (!section || !canSectionEnd(cursor)) return Infinity;
  if (section.vamp) return cursor.vampExitBarIndex ?? Infinity;
  return cursor.sectionStartBarIndex + section.bars;
}

/** Enters the song or section that is due at `cursor`. Returns `null` after the last section. */
export function applyTransitions(cursor: Cursor): Cursor | null {
  const { segue, barIndex, pulseIndex, songIndex } = cursor;
  if (segue && barIndex >= segue.barIndex) {
    // The band is already playing, so a segue skips the count-in.
    return { ...createCursor(segue.request, songIndex + 1), barIndex: 0, pulseIndex };
  }
  if (barIndex < getSectionEndBarIndex(cursor)) return cursor;

  const sectionIndex = cursor.sectionIndex + 1;
  if (sectionIndex === cursor.song.sections.length) return null;
  return { ...cursor, sectionIndex, sectionStartBarIndex: barIndex, vampExitBarIndex: null };
}
