import type { SongContent } from '@steady-set/core/setlist/song';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../ui/Text';

const ROW_PADDING = 18;
const ROW_TEXT_HEIGHT = 38;
const FONT_SCALE_RANGE = { min: 1, max: 2 };

/** Rows have one height, so that a list can scroll to any index without measuring. */
export function useSongRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(
    ROW_PADDING +
      ROW_TEXT_HEIGHT * Math.min(Math.max(fontScale, FONT_SCALE_RANGE.min), FONT_SCALE_RANGE.max),
  );
}

interface SongSummaryProps {
  song: SongContent;
  /** Follows the signature on the second line. */
  detail: string;
  isActive?: boolean;
}

/** The name, signature and tempo of a song, for a horizontal row. */
export function SongSummary({ song, detail, isActive = false }: SongSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-1 gap-0.5">
        <Text testID="song-row-name" variant="row" numberOfLines={1}>
          {song.name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {song.tempoNotSet && (
            <Text variant="caption" tone="warning">{`${t('common.tempoNotSet')} · `}</Text>
          )}
          {song.signature}
          {song.segue && <Text variant="caption" tone="accent">{` · ${t('setlists.segue')}`}</Text>}
          {detail ? ` · ${detail}` : ''}
        </Text>
      </View>
      <Text testID="song-row-bpm" variant="heading" tone={isActive ? 'accent' : 'primary'}>
        {song.tempoNotSet ? '–' : song.bpm}
      </Text>
    </>
  );
}
