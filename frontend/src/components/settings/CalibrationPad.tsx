import { CALIBRATION_TAP_COUNT } from '@steady-set/core/settings/calibration';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { InstantTouchable } from '../ui/InstantTouchable';
import { Text } from '../ui/Text';

interface CalibrationPadProps {
  isEnabled: boolean;
  tapCount: number;
  onTap: (timestampMs: number) => void;
  /** Replaces the pad, since the area below it can be out of view. */
  result?: ReactNode;
}

export function CalibrationPad({
  isEnabled,
  tapCount,
  onTap,
  result,
}: CalibrationPadProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const frameClasses = `${isTablet ? 'min-h-80' : 'min-h-36'} justify-center rounded-card border p-4`;
  if (result) return <View className={`${frameClasses} border-divider`}>{result}</View>;
  return (
    <InstantTouchable
      testID="calibration-tap"
      disabled={!isEnabled}
      onActivate={(event) => onTap(event.timeStamp)}
      className={`${frameClasses} items-center gap-1 ${isEnabled ? 'border-accent bg-accent/15' : 'border-divider'}`}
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
