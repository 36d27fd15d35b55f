import { applySongPatch, diffSongContent, type SongContent } from '@steady-set/core/setlist/song';
import { useState } from 'react';

type SongPatch = Partial<SongContent>;

interface PatternHistory {
  applyEdit: (patch: SongPatch) => void;
  undoEdit: () => void;
  canUndo: boolean;
}

/** Makes edits undoable, since one tap on a groove or on Clear replaces the whole pattern. */
export function usePatternHistory(
  song: SongContent,
  onChange: (patch: SongPatch) => void,
): PatternHistory {
  const { signature } = song;
  const [history, setHistory] = useState({ signature, undoPatches: [] as SongPatch[] });
  // Patterns recorded in another signature do not fit this one.
  const undoPatches = history.signature === signature ? history.undoPatches : [];

  function applyEdit(patch: SongPatch): void {
    const undoPatch = diffSongContent(applySongPatch(song, patch), song);
    if (Object.keys(undoPatch).length === 0) return;
    onChange(patch);
    setHistory({ signature, undoPatches: [undoPatch, ...undoPatches] });
  }

  function undoEdit(): void {
    const [latestPatch, ...earlierPatches] = undoPatches;
    if (latestPatch) onChange(latestPatch);
    setHistory({ signature, undoPatches: earlierPatches });
  }

  return { applyEdit, undoEdit, canUndo: undoPatches.length > 0 };
}
