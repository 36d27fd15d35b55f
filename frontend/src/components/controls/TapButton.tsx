import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TRANSPORT_FONT_SCALE } from '../../constants/tokens';
import { InstantTouchable } from '../ui/InstantTouchable';
import { Text } from '../ui/Text';

interface TapButtonProps {
  /** `timestampMs` is the time of the touch itself, so a busy JavaScript thread cannot skew it. */
  onTap: (timestampMs: number) => void;
  testID: string;
  className?: string;
}

export function TapButton({ onTap, testID, className = '' }: TapButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InstantTouchable
      testID={testID}
      aria-label={t('stage.tapTempo')}
      onActivate={(event) => onTap(event.timeStamp)}
      className={`min-h-transport min-w-transport items-center justify-center rounded-button border border-accent px-4 ${className}`}
    >
      <Text
        variant="row"
        tone="accent"
        maxFontSizeMultiplier={MAX_TRANSPORT_FONT_SCALE}
        className="uppercase tracking-[0.5px]"
      >
        {t('stage.tap')}
      </Text>
    </InstantTouchable>
  );
}
