import {
  countTailFrames,
  createLoop,
  renderBar,
  renderHead,
  renderTail,
  type Loop,
} from '@steady-set/core/sound/loop';
import { createSoundBank } from '@steady-set/core/sound/soundBank';
import { LAYERS, type Hit, type Layer } from '@steady-set/core/sound/types';
import { getBarHits } from '@steady-set/core/timeline/hits';
import type { Segment } from '@steady-set/core/timeline/types';

import { createBufferCache } from './bufferCache';
import type { GraphBuffer, GraphContext } from './outputTypes';
import { RENDER_QUANTUM_FRAMES } from './sourcePool';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
/** A renderer that interpolates reads past the frame at which a head is stopped. */
const HEAD_PADDING_FRAMES = 2;

/** The buffers for one layer of one segment. Hit indexes are those of `Loop`. */
export interface LayerAudio {
  layer: Layer;
  hits: readonly Hit[];
  loop: Loop;
  barBuffer: GraphBuffer;
  /** Replaces `barBuffer` while that holds tails of unplayed hits; `null` if it holds none. */
  getHead(firstHitIndex: number): { buffer: GraphBuffer; frameCount: number } | null;
  /** What still sounds when `barBuffer` stops at `endHitIndex`; `null` for silence. */
  getTail(firstHitIndex: number, endHitIndex: number): GraphBuffer | null;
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
        const tailFrames = countTailFrames(loop, -Infinity, firstHitIndex);
        if (tailFrames === 0) return null;
        // A native source that starts and stops within one quantum plays an extra frame.
        const frameCount = Math.max(tailFrames, RENDER_QUANTUM_FRAMES);
        const buffer = getBuffer(`${barKey} head ${firstHitIndex % hits.length}`, () =>
          renderHead(loop, firstHitIndex, frameCount + HEAD_PADDING_FRAMES),
        );
        return { buffer, frameCount };
      },
      getTail(firstHitIndex, endHitIndex) {
        if (countTailFrames(loop, firstHitIndex, endHitIndex) === 0) return null;
        const hitCount = Math.min(endHitIndex - firstHitIndex, hits.length);
        return getBuffer(`${barKey} tail ${endHitIndex % hits.length} ${hitCount}`, () =>
          renderTail(loop, firstHitIndex, endHitIndex),
        );
      },
    };
  }

  return (segment) =>
    LAYERS.flatMap((layer) => {
      const hits = getBarHits(segment, layer);
      return hits.length > 0 ? [renderLayer(layer, hits, segment.timing.barSeconds)] : [];
    });
}
