import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TRANSPORT_FONT_SCALE } from '../../constants/tokens';
import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { Text } from '../ui/Text';
import { useActiveSetlist } from './useActiveSetlist';

// Both lines must fit in the song bar.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TRANSPORT_FONT_SCALE };

function NextSongLine(): ReactElement {
  const { t } = useTranslation();
  const hasLoadedSong = useStageStore((state) => state.loadedSong !== null);
  const nextSong = useStageStore((state) => state.nextSong);
  const isSegueQueued = usePlaybackStore((state) => state.isSegueQueued);
  const setlist = useActiveSetlist();

  function getText(): string {
    if (nextSong)
      return t(isSegueQueued ? 'stage.segueUp' : 'stage.nextUp', { name: nextSong.name });
    if (hasLoadedSong) return t('stage.endOfSet');
    return setlist ? t('stage.emptySetlist', { name: setlist.name }) : t('stage.noSetlist.title');
  }

  const textProps = {
    ...TEXT_PROPS,
    variant: 'label',
    tone: isSegueQueued ? 'accent' : 'secondary',
  } as const;
  return (
    <View testID="stage-next-song" className="flex-row">
      <Text {...textProps} className="shrink">
        {getText()}
      </Text>
      {nextSong && (
        <Text
          {...textProps}
          className="shrink-0"
        >{`\u00A0· ${nextSong.tempoNotSet ? t('common.tempoNotSet') : nextSong.bpm}`}</Text>
      )}
    </View>
  );
}

/** The song on Stage, above the one that follows. */
export function CurrentSong(): ReactElement {
  const { t } = useTranslation();
  const songName = useStageStore((state) => state.loadedSong?.name);
  return (
    <View className="flex-1 gap-0.5">
      <Text {...TEXT_PROPS} testID={songName && 'stage-song-name'} variant="large">
        {songName ?? t('stage.metronome')}
      </Text>
      <NextSongLine />
    </View>
  );
}
