import { createStore, useStore } from 'zustand';

import type { HardwareKeys, KeyHandler } from './types';
import { useNativeKeyEvents } from './useNativeKeyEvents';

export function createHardwareKeys(): HardwareKeys {
  const handlerStore = createStore<{ handler: KeyHandler | null }>(() => ({ handler: null }));

  // expo-key-event offers only hooks, and unmounting any of them stops its one native listener.
  // The app therefore mounts the hook once, and screens take turns to set the handler.
  function Listener(): null {
    useNativeKeyEvents(useStore(handlerStore, (state) => state.handler));
    return null;
  }

  return {
    Listener,
    setHandler(handler) {
      handlerStore.setState({ handler });
      return () => {
        if (handlerStore.getState().handler === handler) handlerStore.setState({ handler: null });
      };
    },
  };
}
