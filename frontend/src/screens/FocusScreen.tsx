import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import { useEffect, useState, type ReactElement } from 'react';

import { LandscapeFocus, PortraitFocus } from '../components/focus/FocusLayouts';
import { SongCallSheet } from '../components/stage/SongCallSheet';
import { Screen } from '../components/ui/Screen';
import { useKeepScreenOn } from '../hooks/useKeepScreenOn';
import { useLayout } from '../hooks/useLayout';
import { usePedals } from '../hooks/usePedals';
import { useStageStore } from '../hooks/useStores';

export function FocusScreen(): ReactElement {
  const { isLandscape } = useLayout();
  const isFocused = useIsFocused();
  const setPractice = useStageStore((state) => state.setPractice);
  const [isLocked, setIsLocked] = useState(false);
  const [isCallOpen, setIsCallOpen] = useState(false);
  const openCallSheet = (): void => setIsCallOpen(true);

  usePedals({ onFindSong: openCallSheet });
  useKeepScreenOn();
  useEffect(() => setPractice(PRACTICE_OFF), [setPractice]);
  // The lock also ignores the system's back gesture and button.
  usePreventRemove(isLocked && isFocused, () => {});

  const Layout = isLandscape ? LandscapeFocus : PortraitFocus;
  return (
    <Screen testID="focus-screen">
      <Layout isLocked={isLocked} onLockChange={setIsLocked} onFindSong={openCallSheet} />
      <SongCallSheet isVisible={isCallOpen} onClose={() => setIsCallOpen(false)} />
    </Screen>
  );
}
