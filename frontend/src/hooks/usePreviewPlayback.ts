import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import type { SongContent } from '@steady-set/core/setlist/song';
import { useCallback, useEffect } from 'react';

import { usePlaybackStore, useStores } from './useStores';

interface PreviewPlayback {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Plays a draft and follows its edits. It stops when the screen loses focus or unmounts. */
export function usePreviewPlayback(song: SongContent): PreviewPlayback {
  const { playback } = useStores();
  const isFocused = useIsFocused();
  const isPlaying = usePlaybackStore((state) => isFocused && state.source === 'preview');

  useEffect(() => {
    if (isPlaying) playback.getState().update('preview', { song, practice: PRACTICE_OFF });
  }, [isPlaying, playback, song]);

  useFocusEffect(
    useCallback(() => {
      return function stopPreview(): void {
        const { source, stop } = playback.getState();
        if (source === 'preview') stop();
      };
    }, [playback]),
  );

  function togglePlayback(): void {
    const { source, play, stop } = playback.getState();
    if (source === 'preview') stop();
    else play('preview', { song, practice: PRACTICE_OFF });
  }

  return { isPlaying, togglePlayback };
}
