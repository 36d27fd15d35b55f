import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStageStore } from '../../hooks/useStores';
import { selectCanSaveToSong } from '../../store/stage/stageState';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CurrentSong } from './CurrentSong';
import { PositionBadge } from './PositionBadge';
import { SaveToSongButton } from './SaveToSongButton';
import { SONG_BAR_HEIGHT } from './stageMetrics';

const SWIPE_DISTANCE = 12;

interface SongBarProps {
  isOpen: boolean;
  onOpen: () => void;
}

/** The setlist sheet at rest: the current song. A tap or an upward swipe opens the sheet. */
export function SongBar({ isOpen, onOpen }: SongBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const canSaveToSong = useStageStore(selectCanSaveToSong);
  const swipeGesture = useMemo(
    () => Gesture.Pan().runOnJS(true).activeOffsetY(-SWIPE_DISTANCE).onStart(onOpen),
    [onOpen],
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        className="flex-row items-center gap-3 rounded-t-sheet bg-card px-4 pt-1.5"
        style={{ height: SONG_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        <View className="absolute inset-x-0 top-1.5 items-center">
          <View className="h-1 w-10 rounded-full bg-decoration" />
        </View>
        <Touchable
          testID="stage-sheet-toggle"
          aria-expanded={isOpen}
          accessibilityHint={t('stage.sheetHint')}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-2 self-stretch"
        >
          <CurrentSong />
          {!canSaveToSong && (
            <>
              <PositionBadge testID="stage-position" />
              <Icon name="chevron-up" size={20} color="secondary" />
            </>
          )}
        </Touchable>
        <SaveToSongButton />
      </View>
    </GestureDetector>
  );
}
