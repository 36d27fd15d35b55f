import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { TransportButton } from './TransportButton';

export function NextButton({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const hasNextSong = useStageStore((state) => state.nextSong !== null);
  const goToNextSong = useStageStore((state) => state.goToNextSong);
  const isSegueQueued = usePlaybackStore((state) => state.isSegueQueued);
  return (
    <TransportButton
      testID={testID}
      label={isSegueQueued ? t('stage.waiting') : t('stage.next')}
      trailingIcon={isSegueQueued ? 'hourglass' : 'play-skip-forward'}
      aria-busy={isSegueQueued}
      isHighlighted={isSegueQueued}
      disabled={!hasNextSong}
      onPress={goToNextSong}
    />
  );
}
