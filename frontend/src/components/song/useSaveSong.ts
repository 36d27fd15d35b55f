import type { Song } from '@steady-set/core/setlist/records';
import { diffSongContent, type SongContent } from '@steady-set/core/setlist/song';
import { useRef } from 'react';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useStores } from '../../hooks/useStores';
import type { EditResult } from '../../store/library/types';

function getChangedFields(initialSong: Song, content: SongContent): Partial<SongContent> {
  const changes = diffSongContent(initialSong, content);
  // A signature that sync changed meanwhile would otherwise truncate the edited pattern.
  return changes.pattern ? { ...changes, signature: content.signature } : changes;
}

/** Returns a function that saves the form once and reports whether that call saved it. */
export function useSaveSong(
  setlistId: string,
  initialSong: Song | null,
): (content: SongContent) => boolean {
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  // The screen stays tappable while it fades out; a second tap must not add a second song.
  const isSavedRef = useRef(false);

  function writeSong(content: SongContent): EditResult<unknown> {
    const { addSongs, updateSong } = library.getState();
    if (!initialSong) return addSongs(setlistId, [content]);
    const result = updateSong(setlistId, initialSong.id, getChangedFields(initialSong, content));
    // Sync can delete the song while it is being edited. Adding it again keeps the edit.
    return !result.ok && result.error === 'notFound' ? addSongs(setlistId, [content]) : result;
  }

  return function saveSong(content) {
    if (isSavedRef.current) return false;
    isSavedRef.current = checkEdit(writeSong(content));
    return isSavedRef.current;
  };
}
