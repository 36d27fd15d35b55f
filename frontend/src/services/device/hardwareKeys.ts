import { createStore, useStore } from 'zustand';

import type { HardwareKeys, KeyHandler } from './types';
import { useNativeKeyEvents } from './useNativeKeyEvents';

interface KeysState {
  handler: KeyHandler | null;
  suspensionCount: number;
}

export function createHardwareKeys(): HardwareKeys {
  const handlerStore = createStore<KeysState>(() => ({ handler: null, suspensionCount: 0 }));

  function addSuspensions(count: number): void {
    handlerStore.setState((state) => ({ suspensionCount: state.suspensionCount + count }));
  }

  // expo-key-event offers only hooks, and unmounting any of them stops its one native listener.
  // The app therefore mounts the hook once, and screens take turns to set the handler.
  function Listener(): null {
    useNativeKeyEvents(
      useStore(handlerStore, (state) => (state.suspensionCount === 0 ? state.handler : null)),
    );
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
    suspend() {
      addSuspensions(1);
      return () => addSuspensions(-1);
    },
  };
}
