import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SetlistSheet } from './SetlistSheet';
import { StageBeatBar } from './StageBeatBar';
import { StageHeader } from './StageHeader';
import {
  getPhoneLandscapeMetrics,
  getPhonePortraitMetrics,
  SHEET_HANDLE_HEIGHT,
} from './stageMetrics';
import { StageOptions } from './StageOptions';
import { StageTransport } from './StageTransport';
import { TempoPanel } from './TempoPanel';
import { useSafeSize } from './useSafeSize';

interface PhoneStageProps {
  onFindSong: () => void;
}

/** One column. The expanded sheet stops below the beat bar, which stays in view. */
export function PhonePortraitStage({ onFindSong }: PhoneStageProps): ReactElement {
  const { beatBarHeight, dialSize } = getPhonePortraitMetrics(useSafeSize());
  const insets = useSafeAreaInsets();
  return (
    <>
      <StageHeader />
      <View className="px-4 pb-1.5">
        <StageBeatBar height={beatBarHeight} />
      </View>
      <View className="flex-1">
        <View className="flex-1 px-4" style={{ marginBottom: SHEET_HANDLE_HEIGHT + insets.bottom }}>
          <View className="grow pb-2.5">
            <TempoPanel dialSize={dialSize} onFindSong={onFindSong} />
          </View>
          <StageOptions />
          <StageTransport />
        </View>
        <SetlistSheet />
      </View>
    </>
  );
}

/** The beat bar moves into the header, and the sheet covers the left column only. */
export function PhoneLandscapeStage({ onFindSong }: PhoneStageProps): ReactElement {
  const { beatBarHeight, dialSize } = getPhoneLandscapeMetrics(useSafeSize());
  const insets = useSafeAreaInsets();
  return (
    <>
      <StageHeader>
        <StageBeatBar height={beatBarHeight} />
      </StageHeader>
      <View className="flex-1 flex-row">
        <View className="w-1/2">
          <View
            className="flex-1 px-4 pb-2"
            style={{ marginBottom: SHEET_HANDLE_HEIGHT + insets.bottom }}
          >
            <TempoPanel dialSize={dialSize} onFindSong={onFindSong} />
          </View>
          <SetlistSheet />
        </View>
        <View className="w-1/2 justify-between px-4 pt-1" style={{ marginBottom: insets.bottom }}>
          <StageOptions />
          <StageTransport />
        </View>
      </View>
    </>
  );
}
