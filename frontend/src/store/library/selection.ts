// The selection stays on the device and has its own keys, so Next writes a few bytes only.
import { resolveActiveSongId } from '@steady-set/core/library/activeSong';
import { isVisible, type DocumentMap } from '@steady-set/core/library/document';
import { z } from 'zod';

import type { StorageStore } from '../storage/types';
import type { LibraryState } from './types';

const SELECTION_KEY = 'selection';
const selectionSchema = z.object({
  version: z.literal(1),
  activeSetlistId: z.string().nullable(),
  activeSongId: z.string().nullable(),
});

/** Pairs of setlist id and song id, written when the user leaves a setlist. */
const LAST_SONGS_KEY = 'lastActiveSongs';
const lastSongsSchema = z.object({
  version: z.literal(1),
  entries: z.array(z.tuple([z.string(), z.string()])),
});

type Selection = Pick<LibraryState, 'activeSetlistId' | 'activeSongId'>;

export const NO_SELECTION: Selection = { activeSetlistId: null, activeSongId: null };

/** Each method that returns a selection has also queued it for saving. */
interface SelectionTracker {
  load(): Promise<void>;
  /** Without `songId`, selects the song that was last active in the setlist. */
  select(documents: DocumentMap, setlistId: string | null, songId?: string): Selection;
  /** Keeps the selection valid after the documents have changed. */
  reconcile(documents: DocumentMap, previousDocuments: DocumentMap): Selection;
}

function resolveSelection(
  { activeSetlistId, activeSongId }: Selection,
  documents: DocumentMap,
  previousDocuments: DocumentMap = documents,
): Selection {
  const document = activeSetlistId === null ? undefined : documents.get(activeSetlistId);
  if (!document || !isVisible(document)) return NO_SELECTION;
  const previousDocument = previousDocuments.get(document.record.id);
  return {
    activeSetlistId,
    activeSongId: resolveActiveSongId(document, activeSongId, previousDocument),
  };
}

export function createSelectionTracker(storage: StorageStore): SelectionTracker {
  const { readValue, writeValue } = storage.getState();
  let current = NO_SELECTION;
  let lastSongIds = new Map<string, string>();

  function setCurrent({ activeSetlistId, activeSongId }: Selection): void {
    current = { activeSetlistId, activeSongId };
    if (activeSetlistId && activeSongId) lastSongIds.set(activeSetlistId, activeSongId);
  }

  function saveSelection(selection: Selection, documents: DocumentMap): Selection {
    const hasSetlistChanged = selection.activeSetlistId !== current.activeSetlistId;
    if (!hasSetlistChanged && selection.activeSongId === current.activeSongId) return current;
    setCurrent(selection);
    writeValue(SELECTION_KEY, { version: 1, ...selection });
    if (hasSetlistChanged) {
      const entries = [...lastSongIds].filter(([setlistId]) => documents.has(setlistId));
      writeValue(LAST_SONGS_KEY, { version: 1, entries });
    }
    return selection;
  }

  return {
    async load() {
      const [selection, lastSongs] = await Promise.all([
        readValue(SELECTION_KEY, selectionSchema),
        readValue(LAST_SONGS_KEY, lastSongsSchema),
      ]);
      lastSongIds = new Map(lastSongs?.entries);
      setCurrent(selection ?? NO_SELECTION);
    },
    select(documents, activeSetlistId, songId) {
      const activeSongId = songId ?? lastSongIds.get(activeSetlistId ?? '') ?? null;
      return saveSelection(
        resolveSelection({ activeSetlistId, activeSongId }, documents),
        documents,
      );
    },
    reconcile: (documents, previousDocuments) =>
      saveSelection(resolveSelection(current, documents, previousDocuments), documents),
  };
}
