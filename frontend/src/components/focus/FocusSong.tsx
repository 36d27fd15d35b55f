import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { useTempoText } from '../../hooks/useTempoText';
import { TempoUnit } from '../controls/TempoUnit';
import type { Size } from '../../hooks/useSafeSize';
import { useSoundingTempo } from '../stage/useSoundingTempo';
import { Text } from '../ui/Text';
import { AdvanceArea } from './AdvanceArea';
import { DisplayText } from './DisplayText';
import { fitFontSize, NAME_LINE_HEIGHT_RATIO } from './fitFontSize';

interface ScaledProps {
  /** Multiplies the font sizes; 1 suits a phone in portrait. */
  scale: number;
}

export function SongName({ scale, box }: ScaledProps & { box: Size }): ReactElement {
  const { t } = useTranslation();
  const name = useStageStore((state) => state.loadedSong?.name) ?? t('stage.metronome');
  const fontSize = fitFontSize(name, box, { min: 22 * scale, max: 68 * scale });
  return (
    <DisplayText
      testID="focus-song-name"
      role="heading"
      numberOfLines={6}
      lineHeightRatio={NAME_LINE_HEIGHT_RATIO}
      fontSize={fontSize}
    >
      {name}
    </DisplayText>
  );
}

export function SongTempo({ scale }: ScaledProps): ReactElement {
  const tempo = useSoundingTempo();
  const { number, note, text } = useTempoText()(tempo);
  return (
    <View className="flex-row items-center" style={{ gap: 16 * scale }}>
      <DisplayText
        testID="focus-bpm"
        tone={tempo.tempoNotSet ? 'warning' : 'accent'}
        fontSize={(tempo.tempoNotSet ? 32 : 116) * scale}
        className={tempo.tempoNotSet ? 'my-2 shrink' : ''}
      >
        {tempo.tempoNotSet ? text : number}
      </DisplayText>
      <View>
        {!tempo.tempoNotSet && (
          <TempoUnit testID="focus-tempo-unit" note={note} fontSize={24 * scale} />
        )}
        <DisplayText testID="focus-signature" fontSize={52 * scale}>
          {tempo.signature}
        </DisplayText>
      </View>
    </View>
  );
}

/** Fills the remaining height. A tap on the notes advances; a scroll does not. */
export function SongNotes({ scale, isLocked }: ScaledProps & { isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const songId = useStageStore((state) => state.loadedSong?.id);
  const notes = useStageStore((state) => state.workingSong.notes);
  const fontSize = Math.round(24 * scale);
  return (
    <ScrollView
      // A new song starts at the top of its notes.
      key={songId}
      testID="focus-notes"
      role="region"
      aria-label={t('setlists.notes')}
      tabIndex={0}
      scrollEnabled={!isLocked}
      alwaysBounceVertical={false}
      persistentScrollbar
      indicatorStyle="white"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <AdvanceArea isLocked={isLocked} className="grow px-4 pb-2">
        <Text
          maxFontSizeMultiplier={1.5}
          className="font-medium"
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {notes}
        </Text>
      </AdvanceArea>
    </ScrollView>
  );
}

export function NextSong({ scale }: ScaledProps): ReactElement {
  const { t } = useTranslation();
  const getTempoText = useTempoText();
  const nextSong = useStageStore((state) => state.nextSong);
  const hasLoadedSong = useStageStore((state) => state.loadedSong !== null);
  const isCalled = useStageStore((state) => state.isNextSongCalled);
  const isSegueQueued = usePlaybackStore((state) => state.isSegueQueued);
  const tone = isSegueQueued ? 'accent' : 'secondary';
  const caption = isCalled ? t('focus.nextCalled') : t('focus.next');
  const emptyText = hasLoadedSong ? t('stage.endOfSet') : t('stage.noSetlist.title');

  return (
    <View className="gap-1 border-t border-divider py-3">
      <Text
        testID="focus-next-caption"
        tone={tone}
        allowFontScaling={false}
        className="uppercase tracking-[1.5px]"
        style={{ fontSize: Math.round(14 * scale) }}
      >
        {isSegueQueued ? t('focus.segueWaiting') : caption}
      </Text>
      <View className="flex-row items-center gap-4">
        <DisplayText
          testID="focus-next-song"
          tone={tone}
          numberOfLines={1}
          fontSize={32 * scale}
          className="flex-1"
        >
          {nextSong?.name ?? emptyText}
        </DisplayText>
        {nextSong && (
          <DisplayText tone={tone} fontSize={32 * scale}>
            {getTempoText(nextSong).number}
          </DisplayText>
        )}
      </View>
    </View>
  );
}
