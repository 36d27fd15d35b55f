// A loop is one bar of one layer, repeated without end in both directions. Its hits are numbered
// across repetitions: hit 0 is the first hit of bar 0, and hit -1 is the last hit of the bar before.
import { softenDenseHits } from './headroom';
import { mixClips, type Clip, type Samples } from './mix';
import type { SoundBank } from './soundBank';
import type { Hit } from './types';

export interface Loop {
  /** The bar's length, rounded to whole frames. */
  frameCount: number;
  /** Cancels that rounding, which would otherwise accumulate as drift. */
  playbackRate: number;
  /** One per hit. Each sound must be shorter than the bar. */
  clips: readonly Clip[];
}

/** `hits` must not be empty. */
export function createLoop(hits: readonly Hit[], barSeconds: number, bank: SoundBank): Loop {
  const exactFrameCount = barSeconds * bank.sampleRate;
  const frameCount = Math.round(exactFrameCount);
  return {
    frameCount,
    playbackRate: frameCount / exactFrameCount,
    clips: softenDenseHits(hits, barSeconds).map(({ phase, sound }) => ({
      startFrame: Math.round(phase * frameCount),
      samples: bank.getSamples(sound),
    })),
  };
}

export function getClip({ clips, frameCount }: Loop, hitIndex: number): Clip {
  const barIndex = Math.floor(hitIndex / clips.length);
  const { startFrame, samples } = clips[hitIndex - barIndex * clips.length]!;
  return { startFrame: barIndex * frameCount + startFrame, samples };
}

function getClips(loop: Loop, firstHitIndex: number, endHitIndex: number): Clip[] {
  return Array.from({ length: endHitIndex - firstHitIndex }, (_, offset) =>
    getClip(loop, firstHitIndex + offset),
  );
}

/** Returns the clips from `firstHitIndex` that can still be sounding at `hitIndex`. */
function getPrecedingClips(loop: Loop, firstHitIndex: number, hitIndex: number): Clip[] {
  return getClips(loop, Math.max(firstHitIndex, hitIndex - loop.clips.length), hitIndex);
}

/** Returns the frame by which the hits in a range have rung out; `-Infinity` if it is empty. */
export function getRingOutFrame(loop: Loop, firstHitIndex: number, endHitIndex: number): number {
  const clips = getPrecedingClips(loop, firstHitIndex, endHitIndex);
  return Math.max(...clips.map(({ startFrame, samples }) => startFrame + samples.length));
}

/** Renders one repetition, which starts with the tails of the repetition before it. */
export function renderBar(loop: Loop): Samples {
  const hitCount = loop.clips.length;
  return mixClips(getClips(loop, -hitCount, hitCount), 0, loop.frameCount);
}

/** Renders `frameCount` frames from `firstHitIndex`, without the tails of earlier hits. */
export function renderHead(loop: Loop, firstHitIndex: number, frameCount: number): Samples {
  const clips = getClips(loop, firstHitIndex, firstHitIndex + loop.clips.length);
  return mixClips(clips, getClip(loop, firstHitIndex).startFrame, frameCount);
}

/** Renders the hits in a range, from `startFrame` until they have rung out. */
export function renderTail(
  loop: Loop,
  firstHitIndex: number,
  endHitIndex: number,
  startFrame: number,
): Samples {
  const frameCount = getRingOutFrame(loop, firstHitIndex, endHitIndex) - startFrame;
  return mixClips(getPrecedingClips(loop, firstHitIndex, endHitIndex), startFrame, frameCount);
}
