import type { SongContent } from '@steady-set/core/setlist/song';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useStageStore } from '../../hooks/useStores';
import { DrumBarsControl } from '../controls/DrumBarsControl';
import { SignatureControl } from '../controls/SignatureControl';
import { SoundControl } from '../controls/SoundControl';
import { SubdivisionControl } from '../controls/SubdivisionControl';
import type { SongControlProps } from '../controls/types';
import { VolumeControls } from '../controls/VolumeControls';
import { OverflowScroll } from '../ui/OverflowScroll';

interface StageControlProps<Field extends keyof SongContent> {
  Control: ComponentType<SongControlProps<NoInfer<Field>>>;
  fields: readonly Field[];
}

/** Subscribes to `fields` only, so Next, the dial and a slider render no unchanged control. */
function StageControl<Field extends keyof SongContent>({
  Control,
  fields,
}: StageControlProps<Field>): ReactElement {
  const song = useStageStore(
    useShallow(({ workingSong }) => {
      const entries = fields.map((field) => [field, workingSong[field]]);
      return Object.fromEntries(entries) as Pick<SongContent, Field>;
    }),
  );
  const changeWorkingSong = useStageStore((state) => state.changeWorkingSong);
  return <Control song={song} onChange={changeWorkingSong} testIDPrefix="stage" />;
}

export function StageOptions(): ReactElement {
  return (
    <OverflowScroll testID="stage-options">
      <View className="gap-2">
        <StageControl Control={SignatureControl} fields={['signature', 'pattern']} />
        <StageControl Control={SubdivisionControl} fields={['signature', 'subdivision']} />
        <View className="flex-row gap-1.5">
          <View className="flex-1">
            <StageControl Control={SoundControl} fields={['clickSound']} />
          </View>
          <View className="flex-1">
            <StageControl Control={DrumBarsControl} fields={['drumBars']} />
          </View>
        </View>
        <StageControl Control={VolumeControls} fields={['clickVolume', 'drumVolume']} />
      </View>
    </OverflowScroll>
  );
}
