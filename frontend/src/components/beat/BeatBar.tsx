import { clampToRange } from '@steady-set/core/clamp';
import { getSectionContent } from '@steady-set/core/setlist/sectionContent';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { Position } from '@steady-set/core/timeline/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePlaybackPosition } from '../../hooks/usePlaybackPosition';
import { usePlaybackStore } from '../../hooks/useStores';
import type { PlaybackSource } from '../../store/playback/types';
import { BarCounter } from './BarCounter';
import { BeatDots } from './BeatDots';
import { BeatEdge } from './BeatEdge';
import { Pendulum } from './Pendulum';

const EDGE_WIDTH_RATIO = 0.078;
const EDGE_WIDTH_RANGE = { min: 20, max: 52 };
const DOT_SIZE_RATIO = 0.14;
const DOT_SIZE_RANGE = { min: 12, max: 22 };
/** Seven dots in three groups must fit between the two flashes. */
const MAX_DOT_TO_WIDTH_RATIO = 0.046;
const PADDING_RATIO = 0.1;
const LARGE_COUNTER_MIN_HEIGHT = 128;

interface BeatBarProps {
  song: SongContent;
  source: PlaybackSource;
  height: number;
}

interface PendulumTrackProps {
  position: SharedValue<Position | null>;
  width: number;
  height: number;
}

// Memoized, because the song changes on every detent of the dial.
const PendulumTrack = memo(function PendulumTrack({
  position,
  width,
  height,
}: PendulumTrackProps): ReactElement {
  const edgeWidth = Math.round(clampToRange(width * EDGE_WIDTH_RATIO, EDGE_WIDTH_RANGE));
  return (
    <>
      <BeatEdge position={position} side="left" width={edgeWidth} height={height} />
      <BeatEdge position={position} side="right" width={edgeWidth} height={height} />
      <Pendulum position={position} barWidth={width} barHeight={height} edgeWidth={edgeWidth} />
    </>
  );
});

/** Static shapes in views that animate only their transform and opacity. */
export function BeatBar({ song, source, height }: BeatBarProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const position = usePlaybackPosition(source);
  const sectionIndex = usePlaybackStore((state) =>
    state.source === source ? state.barStatus?.section?.index : undefined,
  );
  const content = getSectionContent(song, sectionIndex ?? 0);
  const fittingDotSize = Math.min(height * DOT_SIZE_RATIO, width * MAX_DOT_TO_WIDTH_RATIO);

  return (
    <View
      testID="beat-bar"
      role="group"
      aria-label={t('beat.label', { signature: content.signature })}
      className="flex-col-reverse items-center justify-between overflow-hidden rounded-card bg-card"
      style={{ height, paddingVertical: height * PADDING_RATIO }}
      onLayout={onLayout}
    >
      <PendulumTrack position={position} width={width} height={height} />
      <BeatDots
        song={content}
        position={position}
        dotSize={Math.round(clampToRange(fittingDotSize, DOT_SIZE_RANGE))}
      />
      <BarCounter
        source={source}
        countInBars={song.countInBars}
        isLarge={height >= LARGE_COUNTER_MIN_HEIGHT}
      />
    </View>
  );
}
