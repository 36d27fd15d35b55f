import { advanceCursor, getSectionEndBarIndex, isVamping } from './cursor';
import { getTimerEndTime } from './segment';
import { countCompletedBars, findSegment } from './timeline';
import type { BarStatus, Cursor, SectionStatus, Timeline } from './types';

function getSectionStatus(cursor: Cursor): SectionStatus | null {
  const section = cursor.song.sections[cursor.sectionIndex];
  if (!section) return null;
  return {
    index: cursor.sectionIndex,
    barNumber: ((cursor.barIndex - cursor.sectionStartBarIndex) % section.bars) + 1,
    barCount: section.bars,
    isVamping: isVamping(cursor),
    isLastBar: cursor.barIndex + 1 === getSectionEndBarIndex(cursor),
  };
}

function getTimerRemainingSeconds(cursor: Cursor, time: number): number | null {
  const { timerSeconds } = cursor.practice;
  if (timerSeconds === null) return null;
  return Math.min(timerSeconds, Math.max(0, Math.ceil(getTimerEndTime(cursor) - time)));
}

/** Returns the status of the bar at `time`, or `null` outside the timeline. */
export function getBarStatus(timeline: Timeline, time: number): BarStatus | null {
  const segment = findSegment(timeline, time);
  if (!segment) return null;

  const { isCountIn } = segment.timing;
  const { bpm, tempoUnit, signature, countInBars } = segment.content;
  const cursor = advanceCursor(segment, countCompletedBars(segment, time));
  return {
    barNumber: cursor.barIndex + 1 + (isCountIn ? countInBars : 0),
    isCountIn,
    bpm,
    tempoUnit,
    signature,
    section: isCountIn ? null : getSectionStatus(cursor),
    timerRemainingSeconds: getTimerRemainingSeconds(cursor, time),
  };
}
