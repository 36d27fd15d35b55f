import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { usePlaybackStore } from '../../hooks/useStores';
import type { PlaybackSource } from '../../store/playback/types';
import { Text } from '../ui/Text';

interface BarCounterProps {
  source: PlaybackSource;
  countInBars: number;
  isLarge: boolean;
}

export function BarCounter({ source, countInBars, isLarge }: BarCounterProps): ReactElement | null {
  const { t } = useTranslation();
  const status = usePlaybackStore((state) => (state.source === source ? state.barStatus : null));
  if (!status) return null;

  const { isCountIn, barNumber } = status;
  return (
    <Text
      testID="beat-bar-counter"
      variant={isLarge ? 'large' : 'notice'}
      tone={isCountIn ? 'primary' : 'secondary'}
      style={{ fontVariant: ['tabular-nums'] }}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {isCountIn
        ? t('beat.countIn', { barNumber, barCount: countInBars })
        : t('beat.bar', { barNumber })}
    </Text>
  );
}
