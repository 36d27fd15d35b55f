import { expect, test } from 'vitest';

import { bindKey, DEFAULT_KEY_BINDINGS, listBoundKeys, unbindKey } from './pedals';

test('binding a key keeps the other keys of the action', () => {
  const bindings = bindKey(DEFAULT_KEY_BINDINGS, 'Enter', 'togglePlayback');
  expect(listBoundKeys(bindings, 'togglePlayback')).toEqual(['Space', 'Enter']);
});

test('binding a key removes it from its previous action', () => {
  const bindings = bindKey(DEFAULT_KEY_BINDINGS, 'PageDown', 'stopOrAdvance');
  expect(listBoundKeys(bindings, 'nextSong')).toEqual(['ArrowRight']);
});

test('unbinding removes only that key', () => {
  const bindings = unbindKey(DEFAULT_KEY_BINDINGS, 'ArrowLeft');
  expect(listBoundKeys(bindings, 'previousSong')).toEqual(['PageUp']);
});
