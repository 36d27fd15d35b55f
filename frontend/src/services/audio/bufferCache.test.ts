import { expect, it } from 'vitest';

import { createSimulatedContext } from '../../../test/audio/simulatedContext';
import { createBufferCache } from './bufferCache';

const BUFFER_FRAMES = 100;
const BUFFER_BYTES = 400;

it('evicts the least recently used buffer when it is full', () => {
  const cache = createBufferCache(createSimulatedContext(1, 48000), 2 * BUFFER_BYTES);
  const renderedKeys = [];

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    cache.getBuffer(key, () => {
      renderedKeys.push(key);
      return new Float32Array(BUFFER_FRAMES);
    });
  }

  expect(renderedKeys).toEqual(['a', 'b', 'c', 'b']);
});
