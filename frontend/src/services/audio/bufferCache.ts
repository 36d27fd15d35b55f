import type { Samples } from '@steady-set/core/sound/mix';

import type { GraphBuffer, GraphContext } from './outputTypes';

export interface BufferCache {
  /** Calls `render` unless a buffer for `key` is cached. */
  getBuffer(key: string, render: () => Samples): GraphBuffer;
}

/** Evicts the least recently used buffers above `maxByteCount`. */
export function createBufferCache(context: GraphContext, maxByteCount: number): BufferCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const buffersByKey = new Map<string, GraphBuffer>();
  let byteCount = 0;

  function addBuffer(samples: Samples): GraphBuffer {
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    buffer.copyToChannel(samples, 0);
    byteCount += samples.byteLength;
    for (const [key, cachedBuffer] of buffersByKey) {
      if (byteCount <= maxByteCount) break;
      buffersByKey.delete(key);
      byteCount -= cachedBuffer.length * Float32Array.BYTES_PER_ELEMENT;
    }
    return buffer;
  }

  return {
    getBuffer(key, render) {
      const buffer = buffersByKey.get(key) ?? addBuffer(render());
      buffersByKey.delete(key);
      buffersByKey.set(key, buffer);
      return buffer;
    },
  };
}
