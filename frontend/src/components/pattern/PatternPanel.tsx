import { createEmptyPattern, hasHits, toggleStep } from '@steady-set/core/rhythm/pattern';
import type { SongContent } from '@steady-set/core/setlist/song';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaybackSource } from '../../store/playback/types';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { GroovePicker } from './GroovePicker';
import { PatternGrid } from './PatternGrid';
import { PatternNotation } from './PatternNotation';
import { usePatternHistory } from './usePatternHistory';

const VIEWS = ['grid', 'notation'] as const;

interface PatternPanelProps {
  song: SongContent;
  onChange: (patch: Partial<SongContent>) => void;
  source: PlaybackSource;
  hasPlayhead?: boolean;
  /** False for a section, which has no swing of its own: the shuffle is then not offered. */
  canSetSwing?: boolean;
  showsStaffWithGrid?: boolean;
}

/** The Grid/Notation toggle, the starter grooves, the pattern itself, Undo and Clear. */
export function PatternPanel({
  song,
  onChange,
  source,
  hasPlayhead = true,
  canSetSwing = true,
  showsStaffWithGrid = false,
}: PatternPanelProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('grid');
  const { applyEdit, undoEdit, canUndo } = usePatternHistory(song, onChange);

  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap gap-x-10 gap-y-4">
        <View className="grow basis-56">
          <Segments
            testID="pattern-view"
            label={t('pattern.view')}
            options={VIEWS.map((value) => ({ value, label: t(`pattern.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
        <View className="shrink grow basis-96">
          <GroovePicker song={song} canSetSwing={canSetSwing} onChange={applyEdit} />
        </View>
      </View>
      {view === 'grid' && (
        <PatternGrid
          song={song}
          source={source}
          hasPlayhead={hasPlayhead}
          onToggle={(voice, stepIndex) =>
            applyEdit({ pattern: toggleStep(song.pattern, voice, stepIndex) })
          }
        />
      )}
      {(view === 'notation' || showsStaffWithGrid) && (
        <PatternNotation song={song} source={source} hasPlayhead={hasPlayhead} />
      )}
      <View className="-mt-2 flex-row flex-wrap justify-between gap-x-4">
        <Button
          testID="pattern-undo"
          variant="link"
          icon="arrow-undo-outline"
          label={t('pattern.undo')}
          disabled={!canUndo}
          onPress={undoEdit}
        />
        <Button
          testID="pattern-clear"
          variant="link"
          icon="close-circle-outline"
          label={t('pattern.clear')}
          disabled={!hasHits(song.pattern)}
          onPress={() => applyEdit({ pattern: createEmptyPattern(song.signature) })}
        />
      </View>
    </View>
  );
}
