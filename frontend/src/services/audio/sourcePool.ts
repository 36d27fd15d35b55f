import type { GraphBuffer, GraphContext, GraphNode, GraphSource } from './outputTypes';

export const RENDER_QUANTUM_FRAMES = 128;

/** The native renderer truncates times to a frame, so an exact frame time can round down by one. */
const FRAME_BIAS = 0.25;
/** A stopped native source reaches its finished state within two quanta. */
const RELEASE_DELAY_FRAMES = 2 * RENDER_QUANTUM_FRAMES;
const MAX_CANCELLED_BYTES = 12 * 1024 * 1024;

interface SourceOptions {
  buffer: GraphBuffer;
  startFrame: number;
  loop?: { playbackRate: number; offsetFrames: number };
}

interface PoolEntry {
  node: GraphSource;
  startFrame: number;
  stopFrame: number;
  byteCount: number;
}

export interface Source {
  /** True if `startFrame` was missed. The source is then cancelled, since it would stay late. */
  isLate: boolean;
  /** Has no effect if the source already ends by `frame`. */
  stopAt(frame: number): void;
}

/** Owns every buffer source. All frames are frames of the audio clock. */
export interface SourcePool {
  startSource(destination: GraphNode, options: SourceOptions): Source;
  stopAll(): void;
  releaseFinished(): void;
  /** True when no source is sounding or will sound. */
  isSilent(): boolean;
}

function isCancelled({ startFrame, stopFrame }: PoolEntry): boolean {
  return stopFrame <= startFrame;
}

export function createSourcePool(context: GraphContext): SourcePool {
  const entries = new Set<PoolEntry>();
  const getCurrentFrame = (): number => Math.round(context.currentTime * context.sampleRate);
  const toSeconds = (frame: number): number => (frame + FRAME_BIAS) / context.sampleRate;

  function stopEntry(entry: PoolEntry, frame: number): void {
    if (frame >= entry.stopFrame || isCancelled(entry)) return;
    entry.stopFrame = frame;
    // A native source that stops on its own start frame still plays that frame.
    entry.node.stop(isCancelled(entry) ? 0 : toSeconds(frame));
  }

  function releaseEntry(entry: PoolEntry): void {
    entry.node.disconnect();
    // Each native source holds a copy of its buffer.
    entry.node.buffer = null;
    entries.delete(entry);
  }

  return {
    startSource(destination, { buffer, startFrame, loop }) {
      const node = context.createBufferSource();
      node.buffer = buffer;
      if (loop) {
        node.loop = true;
        // Natively, setting `buffer` sets `loopEnd` to a duration that can truncate by a frame.
        node.loopEnd = 0;
        node.playbackRate.value = loop.playbackRate;
      }
      node.connect(destination);
      node.start(toSeconds(startFrame), toSeconds(loop?.offsetFrames ?? 0));

      const stopFrame = loop ? Infinity : startFrame + buffer.length;
      const byteCount = buffer.length * Float32Array.BYTES_PER_ELEMENT;
      const entry = { node, startFrame, stopFrame, byteCount };
      entries.add(entry);
      const isLate = getCurrentFrame() + RENDER_QUANTUM_FRAMES > startFrame;
      if (isLate) stopEntry(entry, startFrame);
      return { isLate, stopAt: (frame) => stopEntry(entry, frame) };
    },

    stopAll: () => entries.forEach((entry) => stopEntry(entry, getCurrentFrame())),

    // The native graph frees only finished sources, and a cancelled source finishes only if it is
    // still connected at its start frame. It is released earlier only to bound buffer memory.
    releaseFinished() {
      const finishedFrame = getCurrentFrame() - RELEASE_DELAY_FRAMES;
      let cancelledBytes = 0;
      for (const entry of entries) {
        if (Math.max(entry.startFrame, entry.stopFrame) < finishedFrame) releaseEntry(entry);
        else if (isCancelled(entry)) {
          cancelledBytes += entry.byteCount;
          if (cancelledBytes > MAX_CANCELLED_BYTES) releaseEntry(entry);
        }
      }
    },

    isSilent: () => [...entries].every(isCancelled),
  };
}
