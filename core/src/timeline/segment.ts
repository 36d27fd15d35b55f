import { getStepsPerBar, METERS } from '../rhythm/signature';
import { getSwing } from '../rhythm/swing';
import { clampBpm } from '../rhythm/tempo';
import { getSectionContent } from '../setlist/sectionContent';
import type { SongContent } from '../setlist/song';
import { applyTransitions, getSectionEndBarIndex } from './cursor';
import { TOLERANCE_SECONDS } from './position';
import { getGapStep, getSpeedStep } from './trainers';
import type { Cursor, Segment } from './types';

const EIGHTHS_PER_DOTTED_QUARTER = 3;

/** The speed trainer replaces the song's tempo; a section's own tempo scales in proportion. */
function getBarContent(cursor: Cursor): SongContent {
  const content = getSectionContent(cursor.song, cursor.sectionIndex);
  return { ...content, bpm: clampBpm((content.bpm * getSpeedStep(cursor).bpm) / cursor.song.bpm) };
}

/** A `barLimit` of 0 means no limit. */
function isWithinBarLimit(barIndex: number, barLimit: number): boolean {
  return barLimit === 0 || barIndex < barLimit;
}

/** Returns the number of bars from `cursor` to the next change, or `Infinity`. */
function countUnchangedBars(cursor: Cursor): number {
  const countInEndBarIndex = 0;
  const changeBarIndexes = [
    countInEndBarIndex,
    cursor.song.drumBars,
    cursor.song.clickBars,
    cursor.segue?.barIndex ?? Infinity,
    getSectionEndBarIndex(cursor),
    getSpeedStep(cursor).endBarIndex,
    getGapStep(cursor).endBarIndex,
  ];
  const laterBarIndexes = changeBarIndexes.filter((barIndex) => barIndex > cursor.barIndex);
  return Math.min(...laterBarIndexes) - cursor.barIndex;
}

/** Returns `Infinity` without a timer and during the count-in. */
export function getTimerEndTime({ practice, timerStartTime }: Cursor): number {
  if (practice.timerSeconds === null || timerStartTime === null) return Infinity;
  return timerStartTime + practice.timerSeconds;
}

/**
 * Compiles the segment that starts at `startTime`, `elapsedBeats` into the bar at `startCursor`.
 * Returns `null` if playback ends there.
 */
export function compileSegment(
  startCursor: Cursor,
  startTime: number,
  elapsedBeats = 0,
): Segment | null {
  const enteredCursor = applyTransitions(startCursor);
  if (!enteredCursor) return null;

  const { song, practice, barIndex, sectionIndex } = enteredCursor;
  const isCountIn = barIndex < 0;
  const timerStartTime = isCountIn ? null : (enteredCursor.timerStartTime ?? startTime);
  const cursor = { ...enteredCursor, timerStartTime };

  const content = getBarContent(cursor);
  const beatsPerBar = METERS[content.signature].beatCount;
  const beatsPerPulse = content.tempoUnit === 'dottedQuarter' ? EIGHTHS_PER_DOTTED_QUARTER : 1;
  const pulsesPerBar = beatsPerBar / beatsPerPulse;
  const barSeconds = (pulsesPerBar * 60) / content.bpm;
  // After an edit to a shorter signature, a beat past the end of the bar becomes its last beat.
  const startBeats = Math.min(elapsedBeats, beatsPerBar - 1 + (elapsedBeats % 1));
  const originTime = startTime - (startBeats / beatsPerBar) * barSeconds;

  const isClickBar = isWithinBarLimit(barIndex, song.clickBars);
  const timerSeconds = getTimerEndTime(cursor) - originTime;
  const timerBars = Math.ceil((timerSeconds - TOLERANCE_SECONDS) / barSeconds);
  if (timerBars <= 0 || (!isClickBar && song.clickEnding === 'stop')) return null;

  const section = song.sections[sectionIndex];
  const isDrumBar = !isCountIn && isWithinBarLimit(barIndex, song.drumBars);
  const isGap = getGapStep(cursor).isSilent;
  return {
    cursor,
    content,
    hasClick: isClickBar && !isGap,
    hasDrums: isDrumBar && !isGap && (section?.drums ?? true),
    timing: {
      originTime,
      startTime,
      endTime: originTime + Math.min(countUnchangedBars(cursor), timerBars) * barSeconds,
      barSeconds,
      beatsPerBar,
      pulsesPerBar,
      stepsPerBar: getStepsPerBar(content.signature),
      swing: getSwing(content),
      firstPulseIndex: cursor.pulseIndex,
      isCountIn,
      isFlashHidden: isGap && (practice.gapTrainer?.hidesFlash ?? false),
      sectionIndex: section && !isCountIn ? sectionIndex : null,
    },
  };
}
