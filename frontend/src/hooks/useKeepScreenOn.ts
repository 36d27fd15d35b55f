import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice, useSettingsStore } from './useStores';

/** Keeps the display on while the calling screen is in front, if the setting allows it. */
export function useKeepScreenOn(): void {
  const { keepAwake } = useDevice();
  const isEnabled = useSettingsStore((state) => state.settings.keepAwake);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isEnabled && isFocused) return keepAwake.acquireLock();
  }, [isEnabled, isFocused, keepAwake]);
}
