import { advanceCursor, createCursor } from './cursor';
import { containsTime, getElapsedBars, getPosition, TOLERANCE_SECONDS } from './position';
import { compileSegment } from './segment';
import type { PlaybackRequest, Position, Segment, Timeline } from './types';

/** A `null` segment is the end of playback. */
export function appendSegment(segments: readonly Segment[], segment: Segment | null): Timeline {
  if (!segment) return { segments, isComplete: true };
  return { segments: [...segments, segment], isComplete: false };
}

/** Compiles the first segment only. */
export function createTimeline(
  request: PlaybackRequest,
  startTime: number,
  songIndex = 0,
): Timeline {
  return appendSegment([], compileSegment(createCursor(request, songIndex), startTime));
}

/** Returns the number of whole bars of `segment` that have ended at `time`. */
export function countCompletedBars({ timing }: Segment, time: number): number {
  return Math.floor(getElapsedBars(timing, time + TOLERANCE_SECONDS));
}

/** Compiles segments until one contains `time`. Returns `timeline` itself if none was needed. */
export function extendTimeline(timeline: Timeline, time: number): Timeline {
  let extendedTimeline = timeline;
  let lastSegment = timeline.segments.at(-1);
  while (
    lastSegment &&
    !extendedTimeline.isComplete &&
    lastSegment.timing.endTime <= time + TOLERANCE_SECONDS
  ) {
    const { endTime } = lastSegment.timing;
    const cursor = advanceCursor(lastSegment, countCompletedBars(lastSegment, endTime));
    extendedTimeline = appendSegment(extendedTimeline.segments, compileSegment(cursor, endTime));
    lastSegment = extendedTimeline.segments.at(-1);
  }
  return extendedTimeline;
}

/** Drops the segments that ended before `time`. Returns `timeline` itself if there are none. */
export function pruneTimeline(timeline: Timeline, time: number): Timeline {
  const firstIndex = timeline.segments.findIndex(({ timing }) => timing.endTime >= time);
  return firstIndex > 0 ? { ...timeline, segments: timeline.segments.slice(firstIndex) } : timeline;
}

export function findSegment({ segments }: Timeline, time: number): Segment | undefined {
  return segments.find(({ timing }) => containsTime(timing, time));
}

export function getTimelinePosition({ segments }: Timeline, time: number): Position | null {
  const timings = segments.map(({ timing }) => timing);
  return getPosition(timings, time, 0);
}

/** Returns `null` after the last segment. */
export function getNextPulseTime(timeline: Timeline, time: number): number | null {
  const position = getTimelinePosition(timeline, time);
  if (position) return time + (1 - position.pulsePhase) * position.pulseSeconds;
  return timeline.segments.find(({ timing }) => timing.startTime > time)?.timing.startTime ?? null;
}

export function hasEnded({ segments, isComplete }: Timeline, time: number): boolean {
  return isComplete && segments.every(({ timing }) => timing.endTime <= time);
}
