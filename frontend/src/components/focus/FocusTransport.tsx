import { isVampBar } from '@steady-set/core/stage/vamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { NextButton } from '../stage/NextButton';
import { TransportButton } from '../stage/TransportButton';
import { TransportRow } from '../stage/TransportRow';

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const hasPreviousSong = useStageStore((state) => state.hasPreviousSong);
  const goToPreviousSong = useStageStore((state) => state.goToPreviousSong);
  const isSegueQueued = usePlaybackStore((state) => state.isSegueQueued);
  return (
    <TransportButton
      testID="focus-back"
      label={isSegueQueued ? t('common.cancel') : t('common.back')}
      leadingIcon={isSegueQueued ? 'close' : 'play-skip-back'}
      disabled={!hasPreviousSong && !isSegueQueued}
      onPress={goToPreviousSong}
    />
  );
}

/** The lock disables the tap that exits a vamp, so the Next button then does it, like a pedal. */
function LockedNextButton(): ReactElement {
  const { t } = useTranslation();
  const sections = useStageStore((state) => state.workingSong.sections);
  const exitVampOrGoToNextSong = useStageStore((state) => state.exitVampOrGoToNextSong);
  const isInVamp = usePlaybackStore((state) => isVampBar(state.barStatus, sections));
  if (!isInVamp) return <NextButton testID="focus-next" />;
  return (
    <TransportButton
      testID="focus-next"
      label={t('focus.exitVamp')}
      trailingIcon="arrow-forward"
      isHighlighted
      onPress={exitVampOrGoToNextSong}
    />
  );
}

export function FocusTransport({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <View className="px-4">
      <TransportRow
        playTestID="focus-play"
        leading={<BackButton />}
        trailing={isLocked ? <LockedNextButton /> : <NextButton testID="focus-next" />}
      />
    </View>
  );
}
