import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';

export interface Size {
  width: number;
  height: number;
}

/** The size of the window inside the safe area. It is known before the first layout pass. */
export function useSafeSize(): Size {
  const { width, height } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}
