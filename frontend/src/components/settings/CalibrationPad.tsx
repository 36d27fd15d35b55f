import { CALIBRATION_TAP_COUNT } from '@steady-set/core/settings/calibration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/useLayout';
import { InstantTouchable } from '../ui/InstantTouchable';
import { Text } from '../ui/Text';

interface CalibrationPadProps {
  isEnabled: boolean;
  tapCount: number;
  onTap: (timestampMs: number) => void;
}

export function CalibrationPad({ isEnabled, tapCount, onTap }: CalibrationPadProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <InstantTouchable
      testID="calibration-tap"
      disabled={!isEnabled}
      onActivate={(event) => onTap(event.timeStamp)}
      className={`${isTablet ? 'min-h-80' : 'min-h-36'} items-center justify-center gap-1 rounded-card border p-4 ${isEnabled ? 'border-accent bg-accent/15' : 'border-divider'}`}
    >
      <Text variant="large" tone={isEnabled ? 'accent' : 'primary'} className="text-center">
        {t('settings.calibration.pad')}
      </Text>
      <Text variant="button">
        {tapCount} / {CALIBRATION_TAP_COUNT}
      </Text>
    </InstantTouchable>
  );
}
