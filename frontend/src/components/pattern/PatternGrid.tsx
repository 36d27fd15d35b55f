import { getGridRows } from '@steady-set/core/notation/gridRows';
import type { DrumVoice } from '@steady-set/core/rhythm/pattern';
import type { SongContent } from '@steady-set/core/setlist/song';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { PlaybackSource } from '../../store/playback/types';
import { CELL_GAP, GridRow, VOICE_LABEL_WIDTH } from './GridRow';
import { usePlayheadStep } from './usePlayheadStep';

const MIN_COLUMN_WIDTH = 30 + CELL_GAP;

interface PatternGridProps {
  song: SongContent;
  onToggle: (voice: DrumVoice, stepIndex: number) => void;
  /** The playback that the playhead follows. */
  source: PlaybackSource;
  /** False while `source` plays something other than `song`. */
  hasPlayhead?: boolean;
}

export const PatternGrid = memo(function PatternGrid({
  song,
  onToggle,
  source,
  hasPlayhead = true,
}: PatternGridProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const playheadStep = usePlayheadStep(song, source, hasPlayhead);

  // With a stable callback, a tap renders one cell and a tempo change renders none.
  const onToggleRef = useRef(onToggle);
  useLayoutEffect(() => {
    onToggleRef.current = onToggle;
  });
  const toggleCell = useCallback((voice: DrumVoice, stepIndex: number): void => {
    onToggleRef.current(voice, stepIndex);
  }, []);

  const columnsWidth = width - VOICE_LABEL_WIDTH;
  const rows = getGridRows(song, Math.floor(columnsWidth / MIN_COLUMN_WIDTH));
  const columnCount = Math.max(...rows.map((row) => row.stepCount));

  return (
    <View
      testID="pattern-grid"
      role="group"
      aria-label={t('pattern.title')}
      onLayout={onLayout}
      className="gap-4"
    >
      {rows.map((row) => (
        <GridRow
          key={row.startStep}
          {...row}
          pattern={song.pattern}
          signature={song.signature}
          grouping={song.grouping}
          columnWidth={columnsWidth / columnCount}
          playheadStep={playheadStep}
          onToggle={toggleCell}
        />
      ))}
    </View>
  );
});
