import { findSong } from '@steady-set/core/setlist/lookup';
import type { Song } from '@steady-set/core/setlist/records';
import {
  createRowPatch,
  getRowFormValues,
  type RowFormValues,
} from '@steady-set/core/setlist/rowForm';
import type { SongContent } from '@steady-set/core/setlist/song';
import { createStore, type StoreApi } from 'zustand';

import type { EditResult, LibraryState, LibraryStore } from './library/types';

/** The expanded row. It is kept outside the list, which unmounts rows as it scrolls. */
export interface RowDraft {
  /** The saved song that `edits` apply to. Sync never replaces it. */
  song: Song;
  edits: Partial<RowFormValues>;
}

interface RowDraftState {
  draft: RowDraft | null;
  /** The action that waits for the answer to the Save / Discard prompt. */
  pendingAction: (() => void) | null;

  /** Expands the row of `song`, after `closeDraft` for the current one. */
  openDraft: (song: Song) => void;
  changeDraft: (edits: Partial<RowFormValues>) => void;
  /** Collapses the row and runs `onClosed`. With unsaved changes, it prompts first. */
  closeDraft: (onClosed?: () => void) => void;
  /** Returns `null` when a field is invalid. The draft is kept unless it was saved. */
  saveDraft: () => EditResult | null;
  discardDraft: () => void;
  clearPendingAction: () => void;
}

export type RowDraftStore = StoreApi<RowDraftState>;

export function getDraftValues({ song, edits }: RowDraft): RowFormValues {
  return { ...getRowFormValues(song), ...edits };
}

export function hasDraftChanges(draft: RowDraft | null): boolean {
  if (!draft || Object.keys(draft.edits).length === 0) return false;
  const patch = createRowPatch(draft.song, getDraftValues(draft));
  return patch === null || Object.keys(patch).length > 0;
}

/** If sync deleted `song` or its setlist during the edit, saving restores it. */
function savePatch(library: LibraryState, song: Song, patch: Partial<SongContent>): EditResult {
  if (!findSong(library.setlists, song)) {
    const item = library
      .listDeletedItems()
      .find(({ id }) => id === song.id || id === song.setlistId);
    const result = item && library.restoreDeletedItem(item);
    if (result && !result.ok) return result;
  }
  return library.updateSong(song.setlistId, song.id, patch);
}

export function createRowDraftStore({ library }: { library: LibraryStore }): RowDraftStore {
  const store = createStore<RowDraftState>((set, get) => ({
    draft: null,
    pendingAction: null,

    openDraft(song) {
      get().closeDraft(() => set({ draft: { song, edits: {} } }));
    },

    changeDraft(edits) {
      const { draft } = get();
      if (draft) set({ draft: { ...draft, edits: { ...draft.edits, ...edits } } });
    },

    closeDraft(onClosed = () => {}) {
      if (hasDraftChanges(get().draft)) {
        set({ pendingAction: onClosed });
        return;
      }
      set({ draft: null });
      onClosed();
    },

    saveDraft() {
      const { draft } = get();
      const patch = draft && createRowPatch(draft.song, getDraftValues(draft));
      if (!draft || !patch) return null;
      const result = savePatch(library.getState(), draft.song, patch);
      if (result.ok) set({ draft: null });
      return result;
    },

    discardDraft: () => set({ draft: null }),
    clearPendingAction: () => set({ pendingAction: null }),
  }));

  // The row follows the user's own changes, such as "Save to song" beside it on a tablet.
  library.subscribe((state, previousState) => {
    const { draft } = store.getState();
    if (!draft || state.setlists === previousState.setlists || state.changeOrigin !== 'user')
      return;
    const song = findSong(state.setlists, draft.song);
    if (song && song !== findSong(previousState.setlists, draft.song))
      store.setState({ draft: { ...draft, song } });
  });

  return store;
}
