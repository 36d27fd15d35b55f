import { createSongContent, type SongContent } from '@steady-set/core/setlist/song';
import {
  CALIBRATION_BPM,
  CALIBRATION_TAP_COUNT,
  estimateVisualDelayMs,
} from '@steady-set/core/settings/calibration';
import { useState } from 'react';

import { usePreviewPlayback } from './usePreviewPlayback';
import { useStores } from './useStores';

const CALIBRATION_SONG = createSongContent({ bpm: CALIBRATION_BPM });

interface Calibration {
  song: SongContent;
  status: 'idle' | 'measuring' | 'saved' | 'uneven';
  /** The click continues after the last tap, so that the result can be checked. */
  isPlaying: boolean;
  tapCount: number;
  togglePlayback: () => void;
  recordTap: (timestampMs: number) => void;
}

/** Measures the output's delay from taps along with the click, and saves it as the visual delay. */
export function useCalibration(): Calibration {
  const { playback, settings } = useStores();
  const preview = usePreviewPlayback(CALIBRATION_SONG);
  const { isPlaying } = preview;
  const [offsetsMs, setOffsetsMs] = useState<number[]>([]);
  const [result, setResult] = useState<'saved' | 'uneven' | null>(null);

  function togglePlayback(): void {
    if (!isPlaying) {
      setOffsetsMs([]);
      setResult(null);
    }
    preview.togglePlayback();
  }

  function recordTap(timestampMs: number): void {
    const offsetMs = playback.getState().getBeatOffsetMs(timestampMs);
    if (offsetMs === null) return;
    const nextOffsetsMs = [...offsetsMs, offsetMs];
    setOffsetsMs(nextOffsetsMs);
    if (nextOffsetsMs.length < CALIBRATION_TAP_COUNT) return;

    const visualDelayMs = estimateVisualDelayMs(nextOffsetsMs);
    if (visualDelayMs === null) {
      playback.getState().stop();
      setResult('uneven');
    } else {
      settings.getState().updateSettings({ visualDelayMs });
      setResult('saved');
    }
  }

  const status = result ?? (isPlaying ? 'measuring' : 'idle');
  return {
    song: CALIBRATION_SONG,
    status,
    isPlaying,
    tapCount: offsetsMs.length,
    togglePlayback,
    recordTap,
  };
}
