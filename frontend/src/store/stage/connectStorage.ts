import { applySongPatch, songPatchSchema } from '@steady-set/core/setlist/song';
import { NO_CALLS, resolveSongQueue, songCallsSchema } from '@steady-set/core/stage/songQueue';
import { z } from 'zod';

import type { LibraryStore } from '../library/types';
import type { StorageStore } from '../storage/types';
import { createLoadedState, getQueueState, getTemporaryChanges } from './stageState';
import type { StageStore } from './types';

const STAGE_KEY = 'stage';
const FORMAT_VERSION = 1;

const storedStageSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** The song that `changes` applies to; `null` for the free metronome. */
  songId: z.string().nullable(),
  changes: songPatchSchema,
  calls: songCallsSchema,
});

/** Restores the called songs and the temporary changes. `library` must be loaded. */
export async function restoreStage(
  stage: StageStore,
  { storage, library }: { storage: StorageStore; library: LibraryStore },
): Promise<void> {
  const stored = await storage.getState().readValue(STAGE_KEY, storedStageSchema);
  const calls = stored?.calls ?? NO_CALLS;
  const { currentSong } = resolveSongQueue(library.getState(), calls);
  const loadedState = createLoadedState(currentSong);
  const changes = stored?.songId === (currentSong?.id ?? null) ? stored.changes : {};
  stage.setState({
    ...loadedState,
    ...getQueueState(library.getState(), calls),
    workingSong: applySongPatch(loadedState.workingSong, changes),
  });
}

export function connectStorage(stage: StageStore, storage: StorageStore): void {
  stage.subscribe((state, previousState) => {
    if (state.workingSong === previousState.workingSong && state.calls === previousState.calls) {
      return;
    }
    const stored: z.infer<typeof storedStageSchema> = {
      version: FORMAT_VERSION,
      songId: state.loadedSong?.id ?? null,
      changes: getTemporaryChanges(state),
      calls: state.calls,
    };
    storage.getState().writeValue(STAGE_KEY, stored);
  });
}
