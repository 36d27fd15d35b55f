import {
  createLoop,
  getClip,
  getRingOutFrame,
  renderBar,
  renderHead,
  renderTail,
  type Loop,
} from '@steady-set/core/sound/loop';
import { createSoundBank } from '@steady-set/core/sound/soundBank';
import { LAYERS, type Hit, type Layer } from '@steady-set/core/sound/types';
import { getBarHits, hasSameBar } from '@steady-set/core/timeline/hits';
import type { Segment } from '@steady-set/core/timeline/types';

import { createBufferCache } from './bufferCache';
import type { GraphBuffer, GraphContext } from './outputTypes';
import { RENDER_QUANTUM_FRAMES } from './sourcePool';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
/** A renderer that interpolates reads past the frame at which a head is stopped. */
const HEAD_PADDING_FRAMES = 2;
/** A loop stops this far from any hit, since its 32-bit rate drifts by up to 10 frames an hour. */
const STOP_MARGIN_FRAMES = 128;

interface Ending {
  /** The loop frame at which `barBuffer` stops; `-Infinity` if it plays no hit. */
  stopFrame: number;
  /** What still sounds from `stopFrame` on. */
  tailBuffer: GraphBuffer | null;
}

/** The buffers for one layer of one segment. Hit indexes are those of `Loop`. */
export interface LayerAudio {
  layer: Layer;
  hits: readonly Hit[];
  loop: Loop;
  barBuffer: GraphBuffer;
  /** Replaces `barBuffer` while that holds tails of unplayed hits; `null` if it holds none. */
  getHead(firstHitIndex: number): { buffer: GraphBuffer; frameCount: number } | null;
  getEnding(firstHitIndex: number, endHitIndex: number): Ending;
}

/** Returns a function that renders the audible layers of a segment, cached by content. */
export function createSegmentRenderer(context: GraphContext): (segment: Segment) => LayerAudio[] {
  const soundBank = createSoundBank(context.sampleRate);
  const { getBuffer } = createBufferCache(context, MAX_CACHE_BYTES);

  function renderLayer(layer: Layer, hits: Hit[], barSeconds: number): LayerAudio {
    const loop = createLoop(hits, barSeconds, soundBank);
    const barKey = JSON.stringify([loop.frameCount, hits]);
    return {
      layer,
      hits,
      loop,
      barBuffer: getBuffer(barKey, () => renderBar(loop)),
      getHead(firstHitIndex) {
        const { startFrame } = getClip(loop, firstHitIndex);
        const tailFrames = getRingOutFrame(loop, -Infinity, firstHitIndex) - startFrame;
        if (tailFrames <= 0) return null;
        // A native source that starts and stops within one quantum plays an extra frame.
        const frameCount = Math.max(tailFrames, RENDER_QUANTUM_FRAMES);
        const buffer = getBuffer(`${barKey} head ${firstHitIndex % hits.length}`, () =>
          renderHead(loop, firstHitIndex, frameCount + HEAD_PADDING_FRAMES),
        );
        return { buffer, frameCount };
      },
      getEnding(firstHitIndex, endHitIndex) {
        const ringOutFrame = getRingOutFrame(loop, firstHitIndex, endHitIndex);
        const stopFrame = Math.min(
          ringOutFrame + STOP_MARGIN_FRAMES,
          getClip(loop, endHitIndex).startFrame - STOP_MARGIN_FRAMES,
        );
        if (ringOutFrame <= stopFrame) return { stopFrame, tailBuffer: null };
        const hitCount = Math.min(endHitIndex - firstHitIndex, hits.length);
        const tailKey = `${barKey} tail ${endHitIndex % hits.length} ${hitCount}`;
        const tailBuffer = getBuffer(tailKey, () =>
          renderTail(loop, firstHitIndex, endHitIndex, stopFrame),
        );
        return { stopFrame, tailBuffer };
      },
    };
  }

  // Play and each edit ask for one bar several times, the last time under a deadline.
  let previous: { segment: Segment; layers: LayerAudio[] } | null = null;
  return (segment) => {
    if (previous && hasSameBar(previous.segment, segment)) return previous.layers;
    const layers = LAYERS.flatMap((layer) => {
      const hits = getBarHits(segment, layer);
      return hits.length > 0 ? [renderLayer(layer, hits, segment.timing.barSeconds)] : [];
    });
    previous = { segment, layers };
    return layers;
  };
}
