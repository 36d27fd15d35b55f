// Changes to a playing timeline. Each takes the earliest time at which the sound can still change.
import isEqual from 'fast-deep-equal';

import { clampToRange } from '../clamp';
import { diffSongContent, type SongContent } from '../setlist/song';
import { advanceCursor, isVamping } from './cursor';
import { getElapsedBars, getPosition } from './position';
import { compileSegment } from './segment';
import { appendSegment, countCompletedBars, findSegment } from './timeline';
import type { Cursor, PlaybackRequest, Segment, Timeline } from './types';

export interface TimelineEdit {
  timeline: Timeline;
  /** The previous timeline sounds the same before this time. */
  changeTime: number;
}

const FIELDS_WITHOUT_TIMING: readonly string[] = [
  'name',
  'notes',
  'clickVolume',
  'drumVolume',
  'segue',
  'tempoNotSet',
] satisfies (keyof SongContent)[];

/** A restart after this fraction of a bar means that the band is ahead, so the next bar starts. */
const EARLY_RESTART_PHASE = 0.75;

export function hasSameTimeline(left: PlaybackRequest, right: PlaybackRequest): boolean {
  const changedFields = Object.keys(diffSongContent(left.song, right.song));
  return (
    isEqual(left.practice, right.practice) &&
    changedFields.every((name) => FIELDS_WITHOUT_TIMING.includes(name))
  );
}

function replaceFromTime(timeline: Timeline, time: number, segment: Segment | null): TimelineEdit {
  const earlierSegments = timeline.segments
    .filter(({ timing }) => timing.startTime < time)
    .map((earlier) => ({
      ...earlier,
      timing: { ...earlier.timing, endTime: Math.min(earlier.timing.endTime, time) },
    }));
  return { timeline: appendSegment(earlierSegments, segment), changeTime: time };
}

/** Recompiles `segment` with a cursor patch that changes only where the segment ends. */
function replaceEnding(timeline: Timeline, segment: Segment, patch: Partial<Cursor>): TimelineEdit {
  const { cursor, timing } = segment;
  const elapsedBeats = getElapsedBars(timing, timing.startTime) * timing.beatsPerBar;
  const replacement = compileSegment({ ...cursor, ...patch }, timing.startTime, elapsedBeats);
  const earlierSegments = timeline.segments.slice(0, timeline.segments.indexOf(segment));
  return {
    timeline: appendSegment(earlierSegments, replacement),
    changeTime: Math.min(timing.endTime, replacement?.timing.endTime ?? timing.startTime),
  };
}

/** A practice option that changed starts over; the others keep their progress. */
function applyRequest(cursor: Cursor, { song, practice }: PlaybackRequest): Cursor {
  const songBarIndex = Math.max(0, cursor.barIndex);
  const sectionRange = { min: 0, max: Math.max(0, song.sections.length - 1) };
  const editedCursor = {
    ...cursor,
    song,
    practice,
    barIndex: Math.max(cursor.barIndex, -song.countInBars),
    sectionIndex: clampToRange(cursor.sectionIndex, sectionRange),
  };
  if (!isEqual(practice.speedTrainer, cursor.practice.speedTrainer)) {
    editedCursor.speedTrainerStartBarIndex = songBarIndex;
  }
  if (!isEqual(practice.gapTrainer, cursor.practice.gapTrainer)) {
    editedCursor.gapTrainerStartBarIndex = songBarIndex;
  }
  if (practice.timerSeconds !== cursor.practice.timerSeconds) editedCursor.timerStartTime = null;
  return editedCursor;
}

function getPulseIndex({ timing }: Segment, time: number): number {
  return getPosition([timing], time, 0)?.pulseIndex ?? timing.firstPulseIndex;
}

/** Continues with `request` from the same bar, beat and fraction of a beat. */
export function changeRequest(
  timeline: Timeline,
  time: number,
  request: PlaybackRequest,
): TimelineEdit | null {
  const segment = findSegment(timeline, time);
  if (!segment) return null;

  const completedBars = countCompletedBars(segment, time);
  const barPhase = Math.max(0, getElapsedBars(segment.timing, time) - completedBars);
  const elapsedBeats = barPhase * segment.timing.beatsPerBar;
  const cursor = applyRequest(advanceCursor(segment, completedBars), request);
  const draft = compileSegment(cursor, time, elapsedBeats);
  if (!draft) return replaceFromTime(timeline, time, null);

  // A new signature or unit renumbers the bar's pulses, but the pendulum must keep its direction.
  const pulseIndex = cursor.pulseIndex + getPulseIndex(segment, time) - getPulseIndex(draft, time);
  const replacement = compileSegment({ ...cursor, pulseIndex }, time, elapsedBeats);
  return replaceFromTime(timeline, time, replacement);
}

/** Puts a downbeat at `time`. */
export function restartBar(timeline: Timeline, time: number): TimelineEdit | null {
  const segment = findSegment(timeline, time);
  if (!segment) return null;

  const barCount = Math.floor(getElapsedBars(segment.timing, time) + 1 - EARLY_RESTART_PHASE);
  const pulseIndex = getPulseIndex(segment, time) + 1;
  const cursor = { ...advanceCursor(segment, barCount), pulseIndex };
  return replaceFromTime(timeline, time, compileSegment(cursor, time));
}

/** Returns the index of the first bar that starts after `time`, or at the end of `segment`. */
function getNextBarIndex(segment: Segment, time: number): number {
  const { barSeconds, endTime } = segment.timing;
  const nextBarTime = Math.min(time + barSeconds, endTime);
  return segment.cursor.barIndex + countCompletedBars(segment, nextBarTime);
}

export function exitVamp(timeline: Timeline, time: number): TimelineEdit | null {
  const segment = findSegment(timeline, time);
  if (!segment || segment.timing.isCountIn || !isVamping(segment.cursor)) return null;
  return replaceEnding(timeline, segment, { vampExitBarIndex: getNextBarIndex(segment, time) });
}

/**
 * Makes `request` follow the song at `songIndex` on the next bar line; `null` cancels a segue.
 * If that song ends before `time`, the returned `changeTime` is its end.
 */
export function setSegue(
  timeline: Timeline,
  time: number,
  songIndex: number,
  request: PlaybackRequest | null,
): TimelineEdit | null {
  const segment = timeline.segments
    .filter(({ cursor, timing }) => cursor.songIndex === songIndex && timing.startTime <= time)
    .at(-1);
  if (!segment || (!request && !segment.cursor.segue)) return null;

  const segue = request && { request, barIndex: getNextBarIndex(segment, time) };
  return replaceEnding(timeline, segment, { segue });
}
