export interface Clip {
  startFrame: number;
  samples: Float32Array;
}

export type Samples = Float32Array<ArrayBuffer>;

/**
 * Returns `frameCount` frames of the sum of `clips`, from `startFrame`. `clips` must be in time
 * order. Only overlapping frames are added one by one, because that loop is slow without a JIT.
 */
export function mixClips(clips: readonly Clip[], startFrame: number, frameCount: number): Samples {
  const output = new Float32Array(frameCount);
  let writtenFrameCount = 0;
  for (const clip of clips) {
    const clipOffset = clip.startFrame - startFrame;
    const firstFrame = Math.max(0, clipOffset);
    const endFrame = Math.min(frameCount, clipOffset + clip.samples.length);
    if (endFrame <= firstFrame) continue;

    const { samples } = clip;
    const overlapEndFrame = Math.max(firstFrame, Math.min(writtenFrameCount, endFrame));
    for (let frame = firstFrame; frame < overlapEndFrame; frame++) {
      output[frame]! += samples[frame - clipOffset]!;
    }
    const remainder = samples.subarray(overlapEndFrame - clipOffset, endFrame - clipOffset);
    output.set(remainder, overlapEndFrame);
    writtenFrameCount = Math.max(writtenFrameCount, endFrame);
  }
  return output;
}
