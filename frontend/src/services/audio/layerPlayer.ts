import { getClip } from '@steady-set/core/sound/loop';
import { getElapsedBars, TOLERANCE_SECONDS } from '@steady-set/core/timeline/position';
import type { SegmentTiming } from '@steady-set/core/timeline/types';

import type { LayerAudio } from './layerAudio';
import type { GraphNode } from './outputTypes';
import type { Source, SourcePool } from './sourcePool';

interface PlayerOptions {
  audio: LayerAudio;
  timing: SegmentTiming;
  startTime: number;
  sampleRate: number;
  destination: GraphNode;
}

export interface LayerPlayer {
  isLate: boolean;
  /** Drops the hits at and after `time`. Earlier hits ring out. */
  endAt(time: number): void;
  getEndTime(): number;
}

/**
 * Plays the hits of one layer from `startTime` to the end of its segment, each with its whole tail.
 * Up to three sources play back to back: a head, the looping bar, and a tail.
 */
export function startLayerPlayer(
  pool: SourcePool,
  { audio, timing, startTime, sampleRate, destination }: PlayerOptions,
): LayerPlayer {
  const { hits, loop } = audio;

  /** Returns the index of the first hit at or after `time`. */
  function findHitIndex(time: number): number {
    const elapsedBars = getElapsedBars(timing, time - TOLERANCE_SECONDS);
    const barIndex = Math.floor(elapsedBars);
    const earlierHits = hits.filter(({ phase }) => phase < elapsedBars - barIndex);
    return barIndex * hits.length + earlierHits.length;
  }

  function getClockFrame(loopFrame: number): number {
    return Math.round(timing.originTime * sampleRate + loopFrame / loop.playbackRate);
  }

  const firstHitIndex = findHitIndex(startTime);
  const startFrame = getClockFrame(getClip(loop, firstHitIndex).startFrame);
  const head = audio.getHead(firstHitIndex);
  const headFrames = head?.frameCount ?? 0;
  const headSource = head && pool.startSource(destination, { buffer: head.buffer, startFrame });
  headSource?.stopAt(startFrame + headFrames);
  const barSource = pool.startSource(destination, {
    buffer: audio.barBuffer,
    startFrame: startFrame + headFrames,
    loop: {
      playbackRate: loop.playbackRate,
      offsetFrames: (getClip(loop, firstHitIndex).startFrame + headFrames) % loop.frameCount,
    },
  });
  let tailSource: Source | null = null;
  let endTime = Infinity;
  let endHitIndex = Infinity;

  function endAt(time: number): void {
    if (time >= endTime) return;
    endTime = time;
    const hitIndex = Math.max(firstHitIndex, findHitIndex(time));
    if (hitIndex === endHitIndex) return;
    endHitIndex = hitIndex;

    const ending = audio.getEnding(firstHitIndex, endHitIndex);
    const stopFrame = getClockFrame(ending.stopFrame);
    for (const source of [headSource, barSource, tailSource]) source?.stopAt(stopFrame);
    const buffer = ending.tailBuffer;
    tailSource = buffer && pool.startSource(destination, { buffer, startFrame: stopFrame });
  }

  endAt(timing.endTime);
  return {
    isLate: barSource.isLate || Boolean(headSource?.isLate),
    endAt,
    getEndTime: () => endTime,
  };
}
