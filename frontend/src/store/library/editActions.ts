import { findCapacityError } from '@steady-set/core/library/capacity';
import { restoreDeletedItem } from '@steady-set/core/library/deletedItems';
import {
  createEmptyDocument,
  isVisible,
  type DocumentMap,
  type SetlistDocument,
} from '@steady-set/core/library/document';
import * as edits from '@steady-set/core/library/edits';
import { eraseDeletedContent } from '@steady-set/core/library/retention';
import type { Song } from '@steady-set/core/setlist/records';

import type { Services } from '../../services/types';
import type { EditResult, LibraryState } from './types';

type EditActions = Pick<
  LibraryState,
  | 'addSetlists'
  | 'renameSetlist'
  | 'deleteSetlist'
  | 'addSongs'
  | 'updateSong'
  | 'moveSong'
  | 'deleteSong'
  | 'restoreDeletedItem'
  | 'eraseDeletedItems'
>;

interface DocumentAccess {
  getDocuments: () => DocumentMap;
  saveDocuments: (documents: readonly SetlistDocument[]) => void;
}

const NOT_FOUND = { ok: false, error: 'notFound' } as const;

export function createEditActions(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  { getDocuments, saveDocuments }: DocumentAccess,
): EditActions {
  function commitEdit(documents: readonly SetlistDocument[]): EditResult {
    const error = findCapacityError(getDocuments(), documents);
    if (error) return { ok: false, error };
    saveDocuments(documents);
    return { ok: true, value: undefined };
  }

  function editSetlist(
    setlistId: string,
    edit: (document: SetlistDocument) => SetlistDocument,
  ): EditResult {
    const document = getDocuments().get(setlistId);
    return document && isVisible(document) ? commitEdit([edit(document)]) : NOT_FOUND;
  }

  function editSong(
    setlistId: string,
    songId: string,
    edit: (document: SetlistDocument, song: Song) => SetlistDocument,
  ): EditResult {
    const document = getDocuments().get(setlistId);
    const song = document?.songs.find(({ id }) => id === songId);
    return document && song ? commitEdit([edit(document, song)]) : NOT_FOUND;
  }

  return {
    addSetlists(contents) {
      const now = clock.now();
      const documents = contents.map(({ name, songs }) => {
        const document = edits.renameSetlist(createEmptyDocument(createId(), null), name, now);
        const newSongs = songs.map((content) => ({ id: createId(), content }));
        return edits.addSongs(document, newSongs, now);
      });
      const result = commitEdit(documents);
      return result.ok ? { ok: true, value: documents.map(({ record }) => record.id) } : result;
    },
    renameSetlist(setlistId, name) {
      editSetlist(setlistId, (document) => edits.renameSetlist(document, name, clock.now()));
    },
    deleteSetlist(setlistId) {
      editSetlist(setlistId, (document) => edits.deleteSetlist(document, clock.now()));
    },
    addSongs(setlistId, songs, index) {
      const newSongs = songs.map((content) => ({ id: createId(), content }));
      const result = editSetlist(setlistId, (document) =>
        edits.addSongs(document, newSongs, clock.now(), index),
      );
      return result.ok ? { ok: true, value: newSongs.map(({ id }) => id) } : result;
    },
    updateSong: (setlistId, songId, patch) =>
      editSong(setlistId, songId, (document, song) =>
        edits.updateSong(document, song, patch, clock.now()),
      ),
    moveSong(setlistId, songId, toIndex) {
      editSong(setlistId, songId, (document, song) =>
        edits.moveSong(document, song, toIndex, clock.now()),
      );
    },
    deleteSong(setlistId, songId) {
      editSong(setlistId, songId, (document, song) =>
        edits.deleteSong(document, song, clock.now()),
      );
    },
    restoreDeletedItem(item) {
      const document = getDocuments().get(item.kind === 'song' ? item.setlistId : item.id);
      const restored = document && restoreDeletedItem(document, item, clock.now());
      return restored ? commitEdit([restored]) : NOT_FOUND;
    },
    eraseDeletedItems: () => saveDocuments([...getDocuments().values()].map(eraseDeletedContent)),
  };
}
