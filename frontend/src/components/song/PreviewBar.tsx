import { createSectionLoopSong } from '@steady-set/core/setlist/previewSongs';
import type { SongContent } from '@steady-set/core/setlist/song';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOUCH_TARGETS } from '../../constants/tokens';
import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { BeatBar } from '../beat/BeatBar';
import { StopNotice } from '../controls/StopNotice';
import { PlayButton } from '../ui/PlayButton';
import { Text } from '../ui/Text';

interface PreviewBarProps {
  song: SongContent;
  /** The section being edited, which plays on its own in a loop. */
  sectionIndex: number | null;
}

export const PreviewBar = memo(function PreviewBar({
  song,
  sectionIndex,
}: PreviewBarProps): ReactElement {
  const { t } = useTranslation();
  const previewSong = useMemo(
    () => (sectionIndex === null ? song : createSectionLoopSong(song, sectionIndex)),
    [song, sectionIndex],
  );
  const { isPlaying, togglePlayback } = usePreviewPlayback(previewSong);

  return (
    <View className="gap-2 border-t border-divider px-4 py-2">
      <StopNotice testIDPrefix="song" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <BeatBar song={previewSong} source="preview" height={TOUCH_TARGETS.play} />
          {/* The bar counter takes this position during playback. */}
          {!isPlaying && (
            <Text
              variant="label"
              tone="secondary"
              allowFontScaling={false}
              className="absolute top-2 self-center"
            >
              {sectionIndex === null ? t('song.preview') : t('song.previewSection')}
            </Text>
          )}
        </View>
        <PlayButton testID="song-play" isPlaying={isPlaying} onToggle={togglePlayback} />
      </View>
    </View>
  );
});
