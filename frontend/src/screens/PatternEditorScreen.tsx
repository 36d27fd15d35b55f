import { createLoopSong } from '@steady-set/core/setlist/previewSongs';
import { diffSongContent, type SongContent } from '@steady-set/core/setlist/song';
import { joinSummary } from '@steady-set/core/text/summary';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BeatBar } from '../components/beat/BeatBar';
import { SignatureControl } from '../components/controls/SignatureControl';
import { StopNotice } from '../components/controls/StopNotice';
import { PatternPanel } from '../components/pattern/PatternPanel';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { Header } from '../components/ui/Header';
import { PlayButton } from '../components/ui/PlayButton';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Text } from '../components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '../constants/tokens';
import { useEditFeedback } from '../hooks/useEditFeedback';
import { useLayout } from '../hooks/useLayout';
import { usePreviewPlayback } from '../hooks/usePreviewPlayback';
import { usePlaybackStore, useStageStore, useStores } from '../hooks/useStores';
import { useTempoText } from '../hooks/useTempoText';
import type { ScreenProps } from '../navigation/routes';

const BEAT_BAR_HEIGHT = 180;

/** Leaves out Stage's temporary tempo and mix, which this screen does not edit. */
function getPatternChanges(savedSong: SongContent, workingSong: SongContent): Partial<SongContent> {
  const { pattern, signature, swing, swingUnit } = workingSong;
  return diffSongContent(savedSong, { ...savedSong, pattern, signature, swing, swingUnit });
}

/** Edits Stage's working pattern. Save also writes it to the loaded song. */
export function PatternEditorScreen({ navigation }: ScreenProps<'PatternEditor'>): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const getTempoText = useTempoText();
  const { isLandscape, isTablet } = useLayout();
  const song = useStageStore((state) => state.workingSong);
  const loadedSong = useStageStore((state) => state.loadedSong);
  const changeSong = useStageStore((state) => state.changeWorkingSong);
  const isStagePlaying = usePlaybackStore((state) => state.source === 'stage');
  const stopPlayback = usePlaybackStore((state) => state.stop);
  const preview = usePreviewPlayback(useMemo(() => createLoopSong(song), [song]));

  const source = isStagePlaying ? 'stage' : 'preview';
  const changes = loadedSong ? getPatternChanges(loadedSong, song) : {};
  const hasSideTransport = isLandscape && !isTablet;

  function saveAndClose(): void {
    if (loadedSong) {
      const result = library.getState().updateSong(loadedSong.setlistId, loadedSong.id, changes);
      if (!checkEdit(result)) return;
    }
    navigation.goBack();
  }

  return (
    <Screen testID="pattern-editor-screen">
      <Header
        title={t('pattern.title')}
        trailing={
          <Button
            testID="pattern-save"
            variant="link"
            label={loadedSong ? t('common.save') : t('common.done')}
            disabled={loadedSong !== null && Object.keys(changes).length === 0}
            onPress={saveAndClose}
          />
        }
      />
      <View className="w-full max-w-[1040px] self-center px-4">
        <StopNotice testIDPrefix="pattern" />
      </View>
      <View className={`flex-1 ${hasSideTransport ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <ScrollContent isWide>
            {isTablet && !isLandscape && (
              <BeatBar song={song} source={source} height={BEAT_BAR_HEIGHT} />
            )}
            <PatternPanel
              key={loadedSong?.id}
              song={song}
              source={source}
              showsStaffWithGrid={isTablet}
              onChange={changeSong}
            />
            <Field label={t('stage.signature')}>
              <SignatureControl song={song} onChange={changeSong} testIDPrefix="pattern" />
            </Field>
            <Text variant="caption" tone="secondary">
              {loadedSong ? t('pattern.songHint') : t('pattern.workingHint')}
            </Text>
          </ScrollContent>
        </View>
        <View
          className={`items-center justify-center gap-2 py-2 ${hasSideTransport ? 'w-28 pr-4' : 'border-t border-divider px-4'}`}
        >
          <Text
            variant="label"
            tone="secondary"
            numberOfLines={hasSideTransport ? 4 : 1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-center"
          >
            {joinSummary([getTempoText(song).text, song.signature, loadedSong?.name])}
          </Text>
          <PlayButton
            testID="pattern-play"
            isPlaying={isStagePlaying || preview.isPlaying}
            onToggle={isStagePlaying ? stopPlayback : preview.togglePlayback}
          />
        </View>
      </View>
    </Screen>
  );
}
