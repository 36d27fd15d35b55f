import type { SongContent } from '@steady-set/core/setlist/song';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlaybackSource } from '../../store/playback/types';

interface BeatBarProps {
  song: SongContent;
  source: PlaybackSource;
  height: number;
}

export function BeatBar({ height }: BeatBarProps): ReactElement {
  return <View testID="beat-bar" className="rounded-card bg-card" style={{ height }} />;
}
