import type { ReactElement } from 'react';

import { StagePlayButton } from '../components/stage/StagePlayButton';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useStageStore } from '../hooks/useStores';

export function FocusScreen(): ReactElement {
  const name = useStageStore((state) => state.workingSong.name);
  return (
    <Screen testID="focus-screen">
      <Header title={name} />
      <StagePlayButton testID="focus-play" />
    </Screen>
  );
}
