import { normalizeBpmText } from '@steady-set/core/files/importEdits';
import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { Song } from '@steady-set/core/setlist/records';
import { applySongPatch } from '@steady-set/core/setlist/song';
import { joinSummary } from '@steady-set/core/text/summary';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { useStores } from '../../hooks/useStores';
import { useTapTempo } from '../../hooks/useTapTempo';
import { useTempoText } from '../../hooks/useTempoText';
import { TapButton } from '../controls/TapButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';
import { UnsavedChangesDialog } from '../ui/UnsavedChangesDialog';

const BPM_STYLE = { fontFamily: FONT_FAMILIES.display, fontSize: 56, textAlign: 'center' } as const;

interface TempoEntryProps {
  song: Song;
  progress: string;
  isLast: boolean;
  /** The song was saved or skipped. */
  onNext: () => void;
}

/** Takes one song's tempo, tapped or typed. */
export function TempoEntry({ song, progress, isLast, onNext }: TempoEntryProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const { isLandscape, isTablet } = useLayout();
  const { unit } = useTempoText()(song);
  const [bpmText, setBpmText] = useState('');
  const recordTap = useTapTempo((tappedBpm) => setBpmText(String(tappedBpm)));
  const bpm = Number(normalizeBpmText(bpmText)) || null;
  const previewSong = useMemo(() => (bpm ? applySongPatch(song, { bpm }) : song), [song, bpm]);
  const preview = usePreviewPlayback(previewSong);

  function saveTempo(): boolean {
    return (
      bpm !== null && checkEdit(library.getState().updateSong(song.setlistId, song.id, { bpm }))
    );
  }
  const leaveGuard = useLeaveGuard({ hasChanges: bpm !== null, onSave: saveTempo });

  return (
    <View className={`grow justify-center gap-6 ${isLandscape ? 'flex-row items-center' : ''}`}>
      <View className={`items-center gap-2 ${isLandscape ? 'flex-1' : ''}`}>
        <Text
          testID="tempos-progress"
          variant="control"
          tone="accent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {progress}
        </Text>
        <Text
          testID="tempos-song-name"
          role="heading"
          variant="large"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="max-w-full text-center"
        >
          {song.name}
        </Text>
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {joinSummary([song.signature, song.notes])}
        </Text>
        <View className="flex-row items-center gap-3 pl-14 pt-2">
          <Input
            testID="tempos-bpm"
            label={t('files.preview.bpmOf', { name: song.name })}
            value={bpmText}
            placeholder="–"
            inputMode="numeric"
            returnKeyType="done"
            maxLength={String(BPM_RANGE.max).length}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            onChangeText={setBpmText}
            onBlur={() => setBpmText(normalizeBpmText(bpmText))}
            className="w-[180px]"
            style={BPM_STYLE}
          />
          <IconButton
            testID="tempos-preview"
            icon={preview.isPlaying ? 'stop' : 'play'}
            label={preview.isPlaying ? t('common.stop') : t('common.play')}
            disabled={bpm === null && !preview.isPlaying}
            onPress={preview.togglePlayback}
            className="rounded-full bg-raised"
          />
        </View>
        <Text
          variant="label"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {t('files.tempos.hint', { unit })}
        </Text>
      </View>
      <View className={`gap-3 ${isLandscape ? 'flex-1' : ''}`}>
        <TapButton testID="tempos-tap" onTap={recordTap} className={isTablet ? 'h-80' : 'h-36'} />
        <View className="flex-row gap-3">
          <Button
            testID="tempos-skip"
            variant="secondary"
            label={t('files.tempos.skip')}
            onPress={onNext}
            className="min-w-[30%]"
          />
          <Button
            testID="tempos-save"
            label={isLast ? t('common.save') : t('files.tempos.saveAndNext')}
            disabled={bpm === null}
            onPress={() => saveTempo() && onNext()}
            className="flex-1"
          />
        </View>
      </View>
      <UnsavedChangesDialog {...leaveGuard} />
    </View>
  );
}
