import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useStageStore } from '../../hooks/useStores';
import { DrumBarsControl } from '../controls/DrumBarsControl';
import { SignatureControl } from '../controls/SignatureControl';
import { SoundControl } from '../controls/SoundControl';
import { SubdivisionControl } from '../controls/SubdivisionControl';
import { VolumeControls } from '../controls/VolumeControls';
import { OverflowScroll } from './OverflowScroll';

export function StageOptions(): ReactElement {
  // The selection omits the tempo, so turning the dial does not render these controls.
  const song = useStageStore(
    useShallow(({ workingSong }) => ({
      signature: workingSong.signature,
      pattern: workingSong.pattern,
      subdivision: workingSong.subdivision,
      clickSound: workingSong.clickSound,
      drumBars: workingSong.drumBars,
      clickVolume: workingSong.clickVolume,
      drumVolume: workingSong.drumVolume,
    })),
  );
  const onChange = useStageStore((state) => state.changeWorkingSong);
  const controlProps = { song, onChange, testIDPrefix: 'stage' };
  return (
    <OverflowScroll testID="stage-options">
      <View className="gap-2">
        <SignatureControl {...controlProps} />
        <SubdivisionControl {...controlProps} />
        <View className="flex-row gap-1.5">
          <View className="flex-1">
            <SoundControl {...controlProps} />
          </View>
          <View className="flex-1">
            <DrumBarsControl {...controlProps} />
          </View>
        </View>
        <VolumeControls {...controlProps} />
      </View>
    </OverflowScroll>
  );
}
