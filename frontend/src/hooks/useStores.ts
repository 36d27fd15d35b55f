import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { DeviceServices } from '../services/device/types';
import type { Stores } from '../store/createStores';
import { requestRender } from './deferredRenders';

interface AppContextValue {
  stores: Stores;
  device: DeviceServices;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

/** For event handlers, which read state without subscribing to it. */
export function useStores(): Stores {
  return useAppContext().stores;
}

export function useDevice(): DeviceServices {
  return useAppContext().device;
}

/** As zustand's `useStore`, except that a touch-down can defer the render. */
function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelectedState<Selection>(selector: (state: State) => Selection): Selection {
    const store = getStore(useStores());
    const subscribe = useCallback(
      (listener: () => void) => store.subscribe(() => requestRender(listener)),
      [store],
    );
    return useSyncExternalStore(subscribe, () => selector(store.getState()));
  };
}

export const useAccountStore = createStoreHook((stores) => stores.account);
export const useFilesStore = createStoreHook((stores) => stores.files);
export const useLibraryStore = createStoreHook((stores) => stores.library);
export const usePlaybackStore = createStoreHook((stores) => stores.playback);
export const useRowDraftStore = createStoreHook((stores) => stores.rowDraft);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useStageStore = createStoreHook((stores) => stores.stage);
export const useStorageStore = createStoreHook((stores) => stores.storage);
