import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SetlistSheet } from './SetlistSheet';
import { StageBeatBar } from './StageBeatBar';
import { StageHeader } from './StageHeader';
import { getPhoneLandscapeMetrics, getPhonePortraitMetrics } from './stageMetrics';
import { StageOptions } from './StageOptions';
import { StageTransport } from './StageTransport';
import { TempoPanel } from './TempoPanel';
import { useSafeSize } from '../../hooks/useSafeSize';

interface PhoneStageProps {
  onFindSong: () => void;
}

/** One column. The expanded sheet stops below the beat bar, which stays in view. */
export function PhonePortraitStage({ onFindSong }: PhoneStageProps): ReactElement {
  const { beatBarHeight, dialSize } = getPhonePortraitMetrics(useSafeSize());
  return (
    <>
      <StageHeader />
      <View className="px-4 pb-1.5">
        <StageBeatBar height={beatBarHeight} />
      </View>
      <SetlistSheet>
        <View className="grow pb-2.5">
          <TempoPanel dialSize={dialSize} onFindSong={onFindSong} />
        </View>
        <StageOptions />
        <StageTransport />
      </SetlistSheet>
    </>
  );
}

/** Two columns. The sheet covers the left one only, so the transport stays in view. */
export function PhoneLandscapeStage({ onFindSong }: PhoneStageProps): ReactElement {
  const { beatBarHeight, dialSize } = getPhoneLandscapeMetrics(useSafeSize());
  const insets = useSafeAreaInsets();
  // The keyboard covers half the screen; the tempo field clears it only without the beat bar.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View className="flex-1 flex-row">
      <SetlistSheet>
        <View className="grow gap-1 py-2">
          {!isKeyboardVisible && <StageBeatBar height={beatBarHeight} />}
          <TempoPanel dialSize={dialSize} onFindSong={onFindSong} />
        </View>
      </SetlistSheet>
      <View className="flex-1" style={{ marginBottom: insets.bottom }}>
        <StageHeader />
        <View className="flex-1 justify-between px-4 pt-1">
          <StageOptions />
          <StageTransport />
        </View>
      </View>
    </View>
  );
}
