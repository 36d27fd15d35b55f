import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  /** Pass it as the overlay's `onClosed`. */
  runDeferredAction: () => void;
}

/** Holds an action until its overlay has gone, since iOS presents one modal at a time. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
