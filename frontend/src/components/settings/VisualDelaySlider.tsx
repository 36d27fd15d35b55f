import { VISUAL_DELAY_RANGE_MS, VISUAL_DELAY_STEP_MS } from '@steady-set/core/settings/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import { Slider } from '../ui/Slider';

export function VisualDelaySlider({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const delayMs = useSettingsStore((state) => state.settings.visualDelayMs);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Slider
      testID={testID}
      label={t('settings.visualDelay')}
      value={delayMs}
      valueText={`${delayMs} ms`}
      range={VISUAL_DELAY_RANGE_MS}
      step={VISUAL_DELAY_STEP_MS}
      onChange={(visualDelayMs) => updateSettings({ visualDelayMs })}
    />
  );
}
