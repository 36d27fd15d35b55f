import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { DeviceServices } from '../services/device/types';
import type { Stores } from '../store/createStores';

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

function createStoreHook<Name extends keyof Stores>(name: Name) {
  return function useSelectedState<Selection>(
    selector: (state: ExtractState<Stores[Name]>) => Selection,
  ): Selection {
    return useStore(useStores()[name], selector);
  };
}

export const useAccountStore = createStoreHook('account');
export const useFilesStore = createStoreHook('files');
export const useLibraryStore = createStoreHook('library');
export const usePlaybackStore = createStoreHook('playback');
export const useRowDraftStore = createStoreHook('rowDraft');
export const useSettingsStore = createStoreHook('settings');
export const useStageStore = createStoreHook('stage');
export const useStorageStore = createStoreHook('storage');
