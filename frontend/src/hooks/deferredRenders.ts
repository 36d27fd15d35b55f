import { startTransition } from 'react';

type Listener = () => void;

const deferredListeners = new Set<Listener>();
let isDeferring = false;

/** Tells a component that its store has changed. */
export function requestRender(listener: Listener): void {
  if (isDeferring) deferredListeners.add(listener);
  else listener();
}

export function flushDeferredRenders(): void {
  deferredListeners.forEach((listener) => listener());
  deferredListeners.clear();
}

/**
 * Runs `action` at once, and keeps the renders that it causes out of the next frame. A transition
 * does that for component state only: React renders a store's change synchronously.
 */
export function runWithDeferredRenders(action: () => void): void {
  // An animation frame callback precedes the paint, and a timeout set from it follows the paint.
  requestAnimationFrame(() => setTimeout(flushDeferredRenders));
  isDeferring = true;
  try {
    startTransition(action);
  } finally {
    isDeferring = false;
  }
}
