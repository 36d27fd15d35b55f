import { useState, type ReactElement } from 'react';

import { PhoneLandscapeStage, PhonePortraitStage } from '../components/stage/PhoneStage';
import { SongCallSheet } from '../components/stage/SongCallSheet';
import { TabletStage } from '../components/stage/TabletStage';
import { Screen } from '../components/ui/Screen';
import { useLayout } from '../hooks/useLayout';
import { usePedals } from '../hooks/usePedals';

/** Each part subscribes to its own state, so Next and the dial never render the whole screen. */
export function StageScreen(): ReactElement {
  const { isTablet, isLandscape } = useLayout();
  const [isCallOpen, setIsCallOpen] = useState(false);
  const openCallSheet = (): void => setIsCallOpen(true);
  usePedals({ onFindSong: openCallSheet });

  const PhoneStage = isLandscape ? PhoneLandscapeStage : PhonePortraitStage;
  const Stage = isTablet ? TabletStage : PhoneStage;
  return (
    <Screen testID="stage-screen" hasBottomInset={isTablet}>
      <Stage onFindSong={openCallSheet} />
      <SongCallSheet isVisible={isCallOpen} onClose={() => setIsCallOpen(false)} />
    </Screen>
  );
}
