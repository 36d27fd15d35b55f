import type { Services } from '../services/types';
import { createAccountStore } from './account/accountStore';
import type { AccountStore } from './account/types';
import { createFilesStore } from './files/filesStore';
import type { FilesStore } from './files/types';
import { createLibraryStore } from './library/libraryStore';
import type { LibraryStore } from './library/types';
import { createPlaybackStore } from './playback/playbackStore';
import type { PlaybackStore } from './playback/types';
import { createRowDraftStore, type RowDraftStore } from './rowDraftStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStageStore } from './stage/stageStore';
import type { StageStore } from './stage/types';
import { createStorageStore } from './storage/storageStore';
import type { StorageStore } from './storage/types';

export interface Stores {
  storage: StorageStore;
  settings: SettingsStore;
  library: LibraryStore;
  playback: PlaybackStore;
  stage: StageStore;
  rowDraft: RowDraftStore;
  files: FilesStore;
  account: AccountStore;
}

/** Each store depends only on the stores created before it. */
export function createStores(services: Services): Stores {
  const storage = createStorageStore(services);
  const settings = createSettingsStore({ storage });
  const library = createLibraryStore(services, { storage });
  const playback = createPlaybackStore(services, { settings });
  const stage = createStageStore(services, { storage, library, playback });
  const rowDraft = createRowDraftStore({ library });
  const files = createFilesStore(services, { library });
  const account = createAccountStore(services, { storage, library });
  return { storage, settings, library, playback, stage, rowDraft, files, account };
}

/** Reads stored state. It waits for the device only, never for the network. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([stores.settings.getState().load(), stores.library.getState().load()]);
  await Promise.all([stores.stage.getState().load(), stores.account.getState().load()]);
}
