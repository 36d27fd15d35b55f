import { toggleStep, type DrumVoice } from '@steady-set/core/rhythm/pattern';
import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { useRowDraftStore, useStageStore, useStores } from '../../hooks/useStores';
import { PatternGrid } from '../pattern/PatternGrid';
import { CurrentSong } from './CurrentSong';
import { OverflowScroll } from '../ui/OverflowScroll';
import { PositionBadge } from './PositionBadge';
import { SaveToSongButton } from './SaveToSongButton';
import { SetlistHeading, SetlistSongs } from './SetlistPanel';
import { StageBeatBar } from './StageBeatBar';
import { StageHeader } from './StageHeader';
import { getTabletMetrics } from './stageMetrics';
import { StageOptions } from './StageOptions';
import { StageTransport } from './StageTransport';
import { TempoPanel } from './TempoPanel';
import { useSafeSize } from '../../hooks/useSafeSize';

function WorkingPatternGrid(): ReactElement {
  const { stage } = useStores();
  // Deferred, so that Next paints the song's name and tempo before it renders the grid.
  const song = useDeferredValue(useStageStore((state) => state.workingSong));
  const toggleCell = useCallback(
    (voice: DrumVoice, stepIndex: number) => {
      const { workingSong, changeWorkingSong } = stage.getState();
      changeWorkingSong({ pattern: toggleStep(workingSong.pattern, voice, stepIndex) });
    },
    [stage],
  );
  return (
    <OverflowScroll testID="stage-pattern">
      <PatternGrid song={song} source="stage" onToggle={toggleCell} />
    </OverflowScroll>
  );
}

function SongHeading(): ReactElement {
  return (
    <View className="mb-3 min-h-12 flex-row items-center gap-3">
      <CurrentSong />
      <SaveToSongButton />
    </View>
  );
}

function SidePanel({ width }: { width: number }): ReactElement {
  const selectSong = useStageStore((state) => state.selectSong);
  // Back closes an expanded row, with its Save / Discard prompt, before it leaves the app.
  const closeRow = useRowDraftStore((state) => (state.draft ? state.closeDraft : null));
  useAndroidBack(closeRow);

  return (
    <View className="mb-3 border-r border-divider" style={{ width }}>
      <SetlistHeading>
        <View className="pl-1 pr-2.5">
          <PositionBadge testID="stage-position" />
        </View>
      </SetlistHeading>
      <SetlistSongs onSelectSong={selectSong} />
    </View>
  );
}

export function TabletStage({ onFindSong }: { onFindSong: () => void }): ReactElement {
  const { isLandscape } = useLayout();
  const { beatBarHeight, dialSize, panelWidth } = getTabletMetrics(useSafeSize());
  const tempoPanel = <TempoPanel dialSize={dialSize} onFindSong={onFindSong} />;
  return (
    <>
      <StageHeader />
      <View className="px-4 pb-3">
        <StageBeatBar height={beatBarHeight} />
      </View>
      <View className="flex-1 flex-row">
        <SidePanel width={panelWidth} />
        {isLandscape ? (
          <View className="flex-1 justify-between gap-2 px-4">
            <View className="flex-row gap-6">
              <View className="flex-1">{tempoPanel}</View>
              <View className="flex-1 justify-between pt-1">
                <SongHeading />
                <StageOptions />
              </View>
            </View>
            <WorkingPatternGrid />
            <StageTransport />
          </View>
        ) : (
          <View className="flex-1 px-4 pt-1">
            <SongHeading />
            <View className="grow pb-4">{tempoPanel}</View>
            <StageOptions />
          </View>
        )}
      </View>
      {!isLandscape && (
        <View className="max-h-[40%] gap-4 px-4 pt-1">
          <WorkingPatternGrid />
          <StageTransport />
        </View>
      )}
    </>
  );
}
