import { clampToRange } from '@steady-set/core/clamp';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FONT_SIZES, MAX_BUTTON_FONT_SCALE, MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { formatTempo } from '../../hooks/useTempoText';
import { TempoUnit } from '../controls/TempoUnit';
import { Text } from '../ui/Text';

const ROW_PADDING = 18;
const ROW_TEXT_HEIGHT = 38;
const FONT_SCALE_RANGE = { min: 1, max: MAX_BUTTON_FONT_SCALE };
const CAPTION_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

/** Rows have one height, so that a list can scroll to any index without measuring. */
export function useSongRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(ROW_PADDING + ROW_TEXT_HEIGHT * clampToRange(fontScale, FONT_SCALE_RANGE));
}

/** What a screen reader says for a `SongSummary`. */
export function getSongLabel(song: SongContent, detail: string, t: TFunction): string {
  const tempo = formatTempo(song, t).accessibilityLabel;
  const segue = song.segue ? t('setlists.segue') : '';
  return [song.name, tempo, song.signature, segue, detail].filter(Boolean).join(', ');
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
  const tempo = formatTempo(song, t);
  const hasUnit = tempo.note !== 'quarter' && !song.tempoNotSet;
  return (
    <>
      <View className="flex-1 gap-0.5">
        <Text
          testID="song-row-name"
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        >
          {song.name}
        </Text>
        <Text {...CAPTION_PROPS} tone="secondary" numberOfLines={1}>
          {song.tempoNotSet && <Text {...CAPTION_PROPS} tone="warning">{`${tempo.text} · `}</Text>}
          {song.signature}
          {song.segue && (
            <Text {...CAPTION_PROPS} tone="accent">{` · ${t('setlists.segue')}`}</Text>
          )}
          {detail ? ` · ${detail}` : ''}
        </Text>
      </View>
      <View className="items-end">
        <Text
          testID="song-row-bpm"
          variant="heading"
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
          tone={isActive ? 'accent' : 'primary'}
        >
          {tempo.number}
        </Text>
        {hasUnit && <TempoUnit note={tempo.note} fontSize={FONT_SIZES.caption} />}
      </View>
    </>
  );
}
