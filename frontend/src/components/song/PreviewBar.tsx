import { createSectionLoopSong } from '@steady-set/core/setlist/previewSongs';
import type { SongContent } from '@steady-set/core/setlist/song';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { BeatBar } from '../beat/BeatBar';
import { StopNotice } from '../controls/StopNotice';
import { PlayButton } from '../ui/PlayButton';
import { Text } from '../ui/Text';

const BEAT_BAR_HEIGHT = 52;

interface PreviewBarProps {
  song: SongContent;
  /** The section being edited, which plays on its own in a loop. */
  sectionIndex: number | null;
}

export function PreviewBar({ song, sectionIndex }: PreviewBarProps): ReactElement {
  const { t } = useTranslation();
  const previewSong = useMemo(
    () => (sectionIndex === null ? song : createSectionLoopSong(song, sectionIndex)),
    [song, sectionIndex],
  );
  const { isPlaying, toggle } = usePreviewPlayback(previewSong);

  return (
    <View className="gap-2 border-t border-divider px-4 py-2">
      <StopNotice testIDPrefix="song" />
      <View className="w-full max-w-[560px] flex-row items-center gap-3 self-center">
        <View className="flex-1 gap-1">
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {sectionIndex === null ? t('song.preview') : t('song.previewSection')}
          </Text>
          <BeatBar song={previewSong} source="preview" height={BEAT_BAR_HEIGHT} />
        </View>
        <PlayButton testID="song-play" isPlaying={isPlaying} onToggle={toggle} />
      </View>
    </View>
  );
}
